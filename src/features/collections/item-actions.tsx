import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { quranIn, type CollectionItem } from '@/domain/collections/item';
import { ayahLink } from '@/domain/quran/links';
import { canShare, copyText, shareText } from '@/services/share-text';
import { IconButton } from '@/ui/icon-button';
import { space } from '@/ui/theme';
import { AyahTranslationSheet } from './ayah-translation-sheet';
import { textToShare } from './item-wording';

/** `children` lead the row. */
export function ItemActions({ item, children }: Readonly<{ item: CollectionItem; children?: ReactNode }>): ReactNode {
  const { t } = useLingui();
  const [isTranslating, setIsTranslating] = useState(false);
  const ayahs = item.foundIn ? [item.foundIn] : quranIn(item).map(({ ayah }) => ayah);
  const [first] = ayahs;
  const quiet = { tone: 'muted', size: 20 } as const;
  return (
    <View style={styles.row}>
      <View style={styles.leading}>{children}</View>
      <View style={styles.buttons}>
        {first && (
          <>
            <IconButton
              {...quiet}
              icon={BookOpen}
              label={t`Open in the reader`}
              onPress={() => router.push(ayahLink(first))}
            />
            <IconButton
              {...quiet}
              icon={Languages}
              label={t`Translation of the ayah`}
              onPress={() => setIsTranslating(true)}
            />
          </>
        )}
        <IconButton {...quiet} icon={Copy} label={t`Copy text`} onPress={() => void copyText(textToShare(item))} />
        {canShare && (
          <IconButton {...quiet} icon={Share2} label={t`Share`} onPress={() => void shareText(textToShare(item))} />
        )}
      </View>
      {isTranslating && <AyahTranslationSheet ayahs={ayahs} onClose={() => setIsTranslating(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginEnd: -space.sm,
    marginVertical: -space.xs,
  },
  leading: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  buttons: { flexDirection: 'row' },
});
