import { formatter } from '@lingui/format-po';
import { readFileSync } from 'node:fs';
import { INTERFACE_LANGUAGES } from '@/domain/language';

export const TRANSLATED_LANGUAGES = INTERFACE_LANGUAGES.filter((language) => language !== 'en');

/** A language's translations by message id. */
export async function readCatalogue(locale: string): Promise<Record<string, string>> {
  const filename = `pipeline/messages/${locale}.po`;
  const entries = await formatter().parse(readFileSync(filename, 'utf8'), { locale, sourceLocale: 'en', filename });
  return Object.fromEntries(
    Object.entries(entries).flatMap(([id, { translation }]) => (translation ? [[id, translation]] : [])),
  );
}
