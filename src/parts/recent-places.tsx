import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import History from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { AyahId } from '@/domain/quran/ayah';
import { ayahName } from '@/services/quran-names';
import { recentPlacesAtom } from '@/services/reading-place';
import { Chip } from '@/ui/chip';
import { space } from '@/ui/theme';

export function RecentPlaces({ onChoose }: Readonly<{ onChoose: (ayah: AyahId) => void }>): ReactNode {
  const { t } = useLingui();
  const places = useAtomValue(recentPlacesAtom);
  if (places.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t`Recent places`}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {places.map((ayah) => (
        <Chip key={ayah} icon={History} label={ayahName(ayah)} onPress={() => onChoose(ayah)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 }, chips: { gap: space.sm } });
