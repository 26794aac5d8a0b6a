import { useLingui } from '@lingui/react/macro';
import { arabicText } from '@/domain/collections/item';
import type { Counter } from '@/domain/tasbeeh';
import { useItems } from '@/services/collections/items';

export type Wording = Readonly<{ name: string; arabic?: string; translation?: string }>;

/** Gives the words of a counter's phrase. */
export function usePhrases(): (counter: Pick<Counter, 'phrase' | 'ownPhrase'>) => Wording {
  const { t } = useLingui();
  const items = useItems();
  return ({ phrase, ownPhrase }) => {
    if (phrase === 'own') return { name: ownPhrase || t`My own phrase` };
    if (phrase === 'sequence') return { name: t`Sequence of 33, 33 and 34` };
    const item = items?.find(({ slug }) => slug === phrase);
    if (!item) return { name: '' };
    const [name, translation] = [item.translit, item.translation].map((sentence) => sentence.replace(/\.$/, ''));
    return { name: name!, translation, arabic: arabicText(item) };
  };
}
