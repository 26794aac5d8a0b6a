/** The instants of a day's prayers, in milliseconds. */
export type AzkarTimes = Readonly<Record<'fajr' | 'dhuhr' | 'asr' | 'isha', number>>;

const EVENING_LASTS_AFTER_ISHA_MS = 60 * 60_000;

/** Stands in for the prayer times of someone who has set no place. */
function byTheClock(now: number): AzkarTimes {
  const at = (hour: number): number => new Date(now).setHours(hour, 0, 0, 0);
  return { fajr: at(4), dhuhr: at(12), asr: at(15), isha: at(21) };
}

/** The morning's azkar are due from Fajr to Dhuhr, and the evening's from Asr until an hour after Isha. */
export function azkarDueAt(now: number, times: AzkarTimes = byTheClock(now)): 'morning' | 'evening' | undefined {
  if (now >= times.fajr && now < times.dhuhr) return 'morning';
  return now >= times.asr && now < times.isha + EVENING_LASTS_AFTER_ISHA_MS ? 'evening' : undefined;
}
