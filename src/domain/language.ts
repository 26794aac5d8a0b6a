export const INTERFACE_LANGUAGES = ['en', 'ar', 'ur', 'id'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

export function directionOf(language: string): Direction {
  return language === 'ar' || language === 'ur' ? 'rtl' : 'ltr';
}

/** The first of the device's languages that the interface speaks, else English. */
export function interfaceLanguageFor(deviceLanguages: readonly string[]): InterfaceLanguage {
  const spoken: readonly string[] = INTERFACE_LANGUAGES;
  return (deviceLanguages.find((language) => spoken.includes(language)) ?? 'en') as InterfaceLanguage;
}
