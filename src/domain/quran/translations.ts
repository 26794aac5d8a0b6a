export const TRANSLATION_IDS = ['en', 'ur', 'id', 'tr', 'bn', 'fr', 'es', 'ru', 'sv', 'zh'] as const;

/** Also the translation's language. */
export type TranslationId = (typeof TRANSLATION_IDS)[number];

export type Translation = Readonly<{ languageName: string; title: string; source: 'Tanzil' | 'QuranEnc' }>;

export const TRANSLATIONS: Readonly<Record<TranslationId, Translation>> = {
  en: { languageName: 'English', title: 'Saheeh International', source: 'Tanzil' },
  ur: { languageName: 'اردو', title: 'Abul A‘la Maududi', source: 'Tanzil' },
  id: { languageName: 'Bahasa Indonesia', title: 'Kementerian Agama', source: 'QuranEnc' },
  tr: { languageName: 'Türkçe', title: 'Diyanet İşleri', source: 'Tanzil' },
  bn: { languageName: 'বাংলা', title: 'Muhiuddin Khan', source: 'Tanzil' },
  fr: { languageName: 'Français', title: 'Muhammad Hamidullah', source: 'Tanzil' },
  es: { languageName: 'Español', title: 'Muhammad Isa García', source: 'Tanzil' },
  ru: { languageName: 'Русский', title: 'Elmir Kuliev', source: 'Tanzil' },
  sv: { languageName: 'Svenska', title: 'Knut Bernström', source: 'Tanzil' },
  zh: { languageName: '中文', title: 'Muhammad Makin', source: 'QuranEnc' },
};

export function defaultTranslation(deviceLanguages: readonly string[]): TranslationId {
  return deviceLanguages.find((language): language is TranslationId => language in TRANSLATIONS) ?? 'en';
}

/** By ayah. Where several ayahs are translated together, the first has the text and the others are empty. */
export type TranslationTexts = readonly string[];

export type TranslatedGroup = Readonly<{ text: string; first: number; last: number }>;

export function groupOf(texts: TranslationTexts, ayah: number): TranslatedGroup {
  let [first, last] = [ayah, ayah];
  while (texts[first - 1] === '') first--;
  while (texts[last] === '') last++;
  return { text: texts[first - 1]!, first, last };
}
