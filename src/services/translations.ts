import { assets } from '@content/translations/assets';
import { boolean, nullable, picklist } from 'valibot';
import { bundledFile } from '@/device/bundled-file';
import { deviceLocale } from '@/device/device-locale';
import {
  defaultTranslation,
  TRANSLATION_IDS,
  type TranslationId,
  type TranslationTexts,
} from '@/domain/quran/translations';
import { storedValue } from './db/stored-value';
import { lazyCache } from './lazy-cache';

const schema = nullable(picklist(TRANSLATION_IDS));

/** Null is the choice of no translation. */
export const activeTranslationAtom = storedValue<TranslationId | null>({
  key: 'translation',
  schema,
  initial: defaultTranslation(deviceLocale.languages()),
});

export const secondTranslationAtom = storedValue<TranslationId | null>({
  key: 'second-translation',
  schema,
  initial: null,
});

export const showTransliterationAtom = storedValue({ key: 'transliteration', schema: boolean(), initial: false });

export const translationTexts = lazyCache(
  (id: TranslationId | 'translit') => bundledFile.json<TranslationTexts>(assets[id]),
  3,
);
