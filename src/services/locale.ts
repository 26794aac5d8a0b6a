import { atom, useAtomValue } from 'jotai';
import { picklist } from 'valibot';
import { deviceLocale } from '@/device/device-locale';
import { toArabicDigits, toWesternDigits } from '@/domain/digits';
import {
  directionOf,
  INTERFACE_LANGUAGES,
  interfaceLanguageFor,
  type Direction,
  type InterfaceLanguage,
} from '@/domain/language';
import { remembered } from '@/domain/remembered';
import { storedValue } from './db/stored-value';
import { store } from './store';

export type Locale = Readonly<{
  language: InterfaceLanguage;
  /** The language with the region whose conventions it follows, such as `en-GB`. */
  tag: string;
  direction: Direction;
  /** Text such as `2:255`, or a number that is never grouped, in the language's digits. */
  formatDigits: (value: string | number) => string;
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** In the Gregorian calendar. */
  formatDate: (instant: Date | number, options?: Intl.DateTimeFormatOptions) => string;
  /** In the device's 12- or 24-hour style. */
  formatTime: (instant: Date | number, timeZone?: string) => string;
}>;

export const languageChoiceAtom = storedValue<InterfaceLanguage | 'system'>({
  key: 'language',
  schema: picklist(['system', ...INTERFACE_LANGUAGES]),
  initial: 'system',
});

export const languageAtom = atom((get): InterfaceLanguage => {
  const choice = get(languageChoiceAtom);
  return choice === 'system' ? interfaceLanguageFor(deviceLocale.languages()) : choice;
});

function localeFor(language: InterfaceLanguage): Locale {
  // Arabic takes Egypt's conventions: Saudi Arabia's would turn every date into a Hijri one.
  const regional = deviceLocale.tags().find((tag) => tag.startsWith(`${language}-`));
  const tag = language === 'ar' ? 'ar-EG' : (regional ?? language);
  const numbers = remembered((options: Intl.NumberFormatOptions) => new Intl.NumberFormat(tag, options));
  // Hermes on iOS otherwise takes the region's calendar.
  const dates = remembered(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(tag, { calendar: 'gregory', ...options }),
  );
  // Hermes on iOS ignores `numberingSystem`, so the digits are set here.
  const formatDigits = (value: string | number): string =>
    language === 'ar' ? toArabicDigits(value) : toWesternDigits(String(value));

  return {
    language,
    tag,
    direction: directionOf(language),
    formatDigits,
    formatNumber: (value, options = {}) => formatDigits(numbers(options).format(value)),
    formatDate: (instant, options = { day: 'numeric', month: 'long', year: 'numeric' }) =>
      formatDigits(dates(options).format(instant)),
    formatTime: (instant, timeZone) => {
      const is24Hour = deviceLocale.uses24HourClock();
      const hourCycle = is24Hour === undefined ? undefined : is24Hour ? 'h23' : 'h12';
      const hour = is24Hour ? '2-digit' : 'numeric';
      return formatDigits(dates({ hour, minute: '2-digit', hourCycle, timeZone }).format(instant));
    },
  };
}

const localeAtom = atom((get) => localeFor(get(languageAtom)));

export const useLocale = (): Locale => useAtomValue(localeAtom);

/** For code outside components. */
export const currentLocale = (): Locale => store.get(localeAtom);
