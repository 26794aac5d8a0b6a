import { getCalendars } from 'expo-localization';

/** Asks the system each time: Hermes keeps the zone in which it started. */
export const deviceZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
