import { t } from '@lingui/core/macro';
import type { PlannedReminder } from '@/domain/prayer/reminder-plan';
import { prayerAtTime, timeName } from '../prayer/names';
import { getPlace } from '../prayer/place';

export function wordReminder({ kind, at, isEstimated }: PlannedReminder): Readonly<{ title: string; body: string }> {
  switch (kind) {
    case 'morning-azkar':
      return { title: t`Morning azkar`, body: t`It is time for the morning remembrance.` };
    case 'evening-azkar':
      return { title: t`Evening azkar`, body: t`It is time for the evening remembrance.` };
    case 'khatm':
      return { title: t`Your daily reading`, body: t`Continue your khatm where you left off.` };
    case 'last-notice':
      return { title: t`Your reminders are about to stop`, body: t`Open the app to set them for another week.` };
    default: {
      // The time is stated, so that a reminder that the system delays misleads nobody. The place is not, since the
      // system may back reminders up or show them on other devices.
      const prayer = timeName(kind);
      return {
        title: prayerAtTime({ prayer: kind, at, isEstimated }, getPlace()!.timeZone),
        body: t`It is time for ${prayer}.`,
      };
    }
  }
}
