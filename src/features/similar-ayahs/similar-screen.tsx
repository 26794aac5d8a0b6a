import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AyahId } from '@/domain/quran/ayah';
import { ayahLink } from '@/domain/quran/links';
import { ayahName } from '@/services/quran-names';
import { useSimilarAyahs } from '@/services/similar-ayahs';
import { List } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { AyahPair } from './ayah-pair';

function Matches({ ayah }: Readonly<{ ayah: AyahId }>): ReactNode {
  const { t } = useLingui();
  const matches = useSimilarAyahs(ayah);
  if (!matches) return <Loading />;

  const [name, count] = [ayahName(ayah), matches.length];
  if (count === 0) {
    const action = { label: t`Open the ayah`, onPress: () => router.push(ayahLink(ayah)) };
    return <StateMessage icon={SearchX} title={t`No ayah nearly matches ${name}.`} action={action} />;
  }
  return (
    <List
      data={matches}
      keyExtractor={String}
      estimatedItemSize={480}
      renderItem={({ item }) => <AyahPair ayah={ayah} match={item} />}
      ListHeaderComponent={
        <View style={styles.lead}>
          <Text tone="muted">
            {t`${plural(count, { one: `# ayah nearly matches ${name}.`, other: `# ayahs nearly match ${name}.` })} The words that differ are marked.`}
          </Text>
        </View>
      }
    />
  );
}

export function SimilarScreen({ ayah }: Readonly<{ ayah: AyahId }>): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Similar ayahs`} scroll={false}>
      <Matches ayah={ayah} />
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { padding: space.lg } });
