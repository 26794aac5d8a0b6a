import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { ayahRef, type AyahId } from '@/domain/quran/ayah';
import { groupOf } from '@/domain/quran/translations';
import { markedPieces, type SearchedText } from '@/domain/search/translation-folding';
import { useCached } from '@/services/lazy-cache';
import { useTranslationType } from '@/services/text-size';
import { translationTexts } from '@/services/translations';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

type Props = Readonly<{ translation: SearchedText; ayah: AyahId; words: readonly number[] }>;

export function MarkedTranslation({ translation, ayah, words }: Props): ReactNode {
  const mark = { backgroundColor: useTheme().colors.highlight };
  const type = useTranslationType();
  const texts = useCached(translationTexts, translation);
  if (!texts) return null;

  const { text, first, last } = groupOf(texts, ayah);
  const from = ayahRef(ayah).ayah;
  return (
    <Text language={translation === 'translit' ? 'en' : translation} {...type}>
      {first < last && `(${from}–${from + last - first}) `}
      {markedPieces(text, translation, words).map((piece, index) =>
        piece.isMatch ? (
          <Span key={index} testID="search-mark" style={mark}>
            {piece.text}
          </Span>
        ) : (
          piece.text
        ),
      )}
    </Text>
  );
}
