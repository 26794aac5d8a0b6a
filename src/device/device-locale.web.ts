import type { deviceLocale as native } from './device-locale';

// Not expo-localization, which sets up several `Intl` formatters before it answers.
export const deviceLocale: typeof native = {
  tags: () => [...navigator.languages],
  languages: () => navigator.languages.map((tag) => tag.split('-')[0]!),
  uses24HourClock: () =>
    (is24Hour ??= !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12),
};

let is24Hour: boolean | undefined;
