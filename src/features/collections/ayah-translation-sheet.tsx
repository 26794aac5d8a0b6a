import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AyahId } from '@/domain/quran/ayah';
import { TRANSLATIONS } from '@/domain/quran/translations';
import { TranslationText } from '@/parts/translation-text';
import { ayahName } from '@/services/quran-names';
import { activeTranslationAtom } from '@/services/translations';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

type Props = Readonly<{ ayahs: readonly AyahId[]; onClose: () => void }>;

/** The user's chosen translation of the whole ayahs that an item is taken from. */
export function AyahTranslationSheet({ ayahs, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const translation = useAtomValue(activeTranslationAtom);
  return (
    <Sheet title={translation ? TRANSLATIONS[translation].title : t`Translation`} onClose={onClose}>
      {translation &&
        ayahs.map((ayah, index) => (
          <View key={ayah}>
            <Text variant="label" tone="goldInk">
              {ayahName(ayah)}
            </Text>
            <TranslationText translation={translation} ayah={ayah} inSequence={index > 0} />
          </View>
        ))}
      <Button
        kind="secondary"
        label={t`Choose a translation`}
        onPress={() => {
          onClose();
          router.navigate('/settings/translation');
        }}
      />
    </Sheet>
  );
}
