import { useLingui } from '@lingui/react/macro';
import { arabicText } from '@/domain/collections/item';
import type { Counter } from '@/domain/tasbeeh';
import { useItems } from '@/services/collections/items';
import { useLocale } from '@/services/locale';

export type Wording = Readonly<{ name: string; arabic?: string; translation?: string }>;

const ARABIC_SCRIPT = /[\u0621-\u064a]/;

/** Gives the words of a counter's phrase. */
export function usePhrases(): (counter: Pick<Counter, 'phrase' | 'ownPhrase'>) => Wording {
  const { t } = useLingui();
  const { direction, language } = useLocale();
  const items = useItems();
  return ({ phrase, ownPhrase }) => {
    if (phrase === 'own' && ARABIC_SCRIPT.test(ownPhrase)) return { name: ownPhrase, arabic: ownPhrase };
    if (phrase === 'own') return { name: ownPhrase || t`My own phrase` };
    if (phrase === 'sequence') return { name: t`Sequence of 33, 33 and 34` };
    const item = items?.find(({ slug }) => slug === phrase);
    if (!item) return { name: '' };
    const arabic = arabicText(item);
    const [translit, translation] = [item.translit, item.translation].map((sentence) => sentence.replace(/\.$/, ''));
    // Readers of Arabic and Urdu need no transliteration, and readers of Arabic no meaning.
    return {
      name: direction === 'rtl' ? arabic : translit!,
      translation: language === 'ar' ? undefined : translation,
      arabic,
    };
  };
}
