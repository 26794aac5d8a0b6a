import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CollectionItem } from '@/domain/collections/item';
import { QuranText } from '@/parts/quran-text';
import { useArabicSize } from '@/parts/use-arabic-size';
import { Text } from '@/ui/text';

type Props = Readonly<{
  item: CollectionItem;
  /** Shows the whole of each ayah with the item's words marked, to follow a recording that is not cut to them. */
  inWholeAyahs?: boolean;
}>;

export function ItemArabic({ item, inWholeAyahs }: Props): ReactNode {
  const size = useArabicSize();
  // Amiri's stacked marks rise above its line.
  const headroom = { paddingTop: size * 0.2 };
  return (
    <View>
      {item.arabic.map((passage, index) => {
        if (typeof passage === 'string') {
          return (
            <Text key={index} script="arabic" tone="quranInk" size={size} allowFontScaling={false} style={headroom}>
              {passage}
            </Text>
          );
        }
        const { ayah, fromWord, toWord } = passage;
        if (!inWholeAyahs) return <QuranText key={index} ayah={ayah} fromWord={fromWord} toWord={toWord} size={size} />;
        return (
          <QuranText
            key={index}
            ayah={ayah}
            size={size}
            markings={[{ includes: ({ word }) => word >= fromWord && word <= toWord, tone: 'reciting' }]}
          />
        );
      })}
    </View>
  );
}
