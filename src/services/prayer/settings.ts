import { DEFAULT_PRAYER_SETTINGS, prayerSettingsSchema, type PrayerSettings } from '@/domain/prayer/settings';
import { storedValue } from '../db/stored-value';

export const prayerSettingsAtom = storedValue<PrayerSettings>({
  key: 'prayer-settings',
  schema: prayerSettingsSchema,
  initial: DEFAULT_PRAYER_SETTINGS,
});
