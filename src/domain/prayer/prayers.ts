export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

/** What a timetable lists, in the order of the day. Sunrise is not a prayer: it ends the time of Fajr. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

/** Instants, in milliseconds since 1970. */
export type Times = Record<TimeName, number>;
