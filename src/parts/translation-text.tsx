import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ayahKey, ayahRef, type AyahId } from '@/domain/quran/ayah';
import { groupOf, type TranslationId } from '@/domain/quran/translations';
import { useCached } from '@/services/lazy-cache';
import { useLocale } from '@/services/locale';
import { translationSizeAtom } from '@/services/text-size';
import { translationTexts } from '@/services/translations';
import { Text, type TextProps } from '@/ui/text';

type Props = TextProps &
  Readonly<{
    translation: TranslationId | 'translit';
    ayah: AyahId;
    /** In a running list, ayahs that are translated together show their text once, under the first. */
    inSequence?: boolean;
  }>;

export function TranslationText({ translation, ayah, inSequence, ...text }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const size = useAtomValue(translationSizeAtom);
  const texts = useCached(translationTexts, translation);
  if (!texts) return null;

  const group = groupOf(texts, ayah);
  if (inSequence && group.first < ayah) {
    const first = formatDigits(ayahKey(group.first as AyahId));
    return <Text variant="caption" tone="muted">{t`Translated together with ${first}, above.`}</Text>;
  }
  const [from, to] = [group.first, group.last].map((id) => ayahRef(id as AyahId).ayah);
  return (
    <Text language={translation === 'translit' ? 'en' : translation} size={size} {...text}>
      {from === to ? group.text : `(${from}–${to}) ${group.text}`}
    </Text>
  );
}
