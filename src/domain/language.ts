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

/** A language that runs the way this text does, going by its first letter. For what users write. */
export function languageByScript(text: string): 'ar' | 'en' {
  return /^\P{L}*[\u0590-\u08ff\ufb1d-\ufefc]/u.test(text) ? 'ar' : 'en';
}
