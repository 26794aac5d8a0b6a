import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { differingWords } from '@/domain/hifz/word-diff';
import type { AyahId } from '@/domain/quran/ayah';
import { ayahLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { wordsOf } from '@/domain/quran/words';
import { QuranText } from '@/parts/quran-text';
import { useArabicSize } from '@/parts/use-arabic-size';
import { useAyahData } from '@/services/mushaf';
import { ayahName, pageName } from '@/services/quran-names';
import { Card } from '@/ui/card';
import { Divider } from '@/ui/divider';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

type MarkedProps = Readonly<{ ayah: AyahId; words: readonly string[]; differs: readonly boolean[] }>;

function MarkedAyah({ ayah, words, differs }: MarkedProps): ReactNode {
  const { t } = useLingui();
  const size = useArabicSize();
  const [text, differing] = [words.join(' '), words.filter((_, index) => differs[index]).join('، ')];
  return (
    <QuranText
      ayah={ayah}
      size={size}
      style={styles.text}
      aria-label={differing ? t`${text}. Differing words: ${differing}` : text}
      markings={[{ includes: ({ word }) => !!differs[word - 1], tone: 'highlight', testID: 'differing-words' }]}
    />
  );
}

/** A match above the ayah that it resembles, each with the words that the other lacks. */
export function AyahPair({ ayah, match }: Readonly<{ ayah: AyahId; match: AyahId }>): ReactNode {
  const { t } = useLingui();
  const [ayahData, matchData] = [useAyahData(ayah), useAyahData(match)];
  if (!ayahData || !matchData) return <View style={styles.loading} />;

  const [own, theirs] = [wordsOf(ayahData.text), wordsOf(matchData.text)];
  const [ownDiffer, theirsDiffer] = differingWords(own, theirs);
  const isSame = ![...ownDiffer, ...theirsDiffer].includes(true);
  const page = pageName(pageOf(match));
  return (
    <Card padded={false} style={styles.card}>
      <Row
        chevron
        title={ayahName(match)}
        subtitle={isSame ? t`${page} · The same words` : page}
        onPress={() => router.push(ayahLink(match))}
      />
      <MarkedAyah ayah={match} words={theirs} differs={theirsDiffer} />
      {!isSame && (
        <>
          <Divider />
          <Text variant="caption" tone="muted" style={styles.caption}>
            {ayahName(ayah)}
          </Text>
          <MarkedAyah ayah={ayah} words={own} differs={ownDiffer} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  loading: { height: 240 },
  card: { marginHorizontal: space.lg, marginBottom: space.lg },
  caption: { paddingHorizontal: space.lg, paddingTop: space.md },
  text: { marginHorizontal: space.sm, marginBottom: space.sm },
});
