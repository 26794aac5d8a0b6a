import { t } from '@lingui/core/macro';
import type { TimeName } from '@/domain/prayer/prayers';

export function timeName(name: TimeName): string {
  return { fajr: t`Fajr`, sunrise: t`Sunrise`, dhuhr: t`Dhuhr`, asr: t`Asr`, maghrib: t`Maghrib`, isha: t`Isha` }[name];
}
