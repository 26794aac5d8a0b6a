import { getCalendars, getLocales } from 'expo-localization';

export const deviceLocale = {
  /** Language tags such as `ur-PK`, the preferred one first. */
  tags: (): string[] => getLocales().map(({ languageTag }) => languageTag),
  /** Languages such as `ur`, the preferred one first. Android before 15 still calls Indonesian `in`. */
  languages: (): string[] =>
    getLocales().flatMap(({ languageCode }) => (languageCode === 'in' ? 'id' : (languageCode ?? []))),
  /** Undefined where the system does not say, which leaves it to the language. */
  uses24HourClock: (): boolean | undefined => getCalendars()[0].uses24hourClock ?? undefined,
};
