import { plural, t } from '@lingui/core/macro';
import { MAX_ROWS, type Refusal, type SkipReason, type Source } from '@/domain/backup/found';
import type { TopicCounts } from '@/services/backup/import-file';
import type { Topic } from '@/services/backup/part';
import { currentLocale } from '@/services/locale';

export type Problem = Refusal | 'unreadable';

export function problemText(problem: Problem): string {
  const most = currentLocale().formatNumber(MAX_ROWS);
  return {
    'too-large': t`This file is too large: it is over 20 MB, far more than a backup needs. Check that it is the right one.`,
    'too-many-rows': t`This file has too many rows: an import takes ${most} at most.`,
    empty: t`This file is empty: it holds no bookmarks and nothing else to import.`,
    cut: t`This file is cut short or damaged. Copy or export it again.`,
    'not-utf-8': t`This file’s text is not saved as UTF-8, so letters would be lost. Save it again as UTF-8.`,
    foreign: t`This file is not a backup of this app, of Quran for Android or of QuranApp.`,
    newer: t`This file comes from a newer version than this app can read. Update the app, then import it.`,
    unreadable: t`This file could not be read. If it is in a cloud drive, save it to this device first.`,
  }[problem];
}

export function sourceText(source: Source): string {
  return {
    own: t`A backup of this app`,
    'quran-android': t`Bookmarks from Quran for Android`,
    alfaaz: t`Bookmarks from QuranApp`,
  }[source];
}

export function skipText(reason: SkipReason): string {
  return {
    'no-such-ayah': t`This ayah does not exist`,
    'no-such-page': t`This page does not exist`,
    'other-print': t`The page is of another print, so it cannot be placed`,
    'unclear-date': t`The date is unclear: it should be a timestamp, or have the year first`,
    malformed: t`A value is missing or not valid`,
    unknown: t`This app does not know this kind of entry`,
  }[reason];
}

export function topicText(topic: Topic): string {
  return {
    bookmarks: t`Bookmarks`,
    reading: t`Reading place`,
    tasbeeh: t`Tasbeeh`,
    devotions: t`Favourites and azkar`,
    learning: t`Revision and reading plans`,
    place: t`Location`,
    prayer: t`Prayer settings and reminders`,
    listening: t`Listening`,
    settings: t`Settings`,
  }[topic];
}

export function countsText({ found, added, differing }: TopicCounts): string {
  const same = Math.max(0, found - added - differing);
  const counts = [
    added > 0 && t`${plural(added, { one: '# to add', other: '# to add' })}`,
    same > 0 && t`${plural(same, { one: '# already here', other: '# already here' })}`,
    differing > 0 && t`${plural(differing, { one: '# differs from yours', other: '# differ from yours' })}`,
  ];
  return counts.filter(Boolean).join(' · ');
}
