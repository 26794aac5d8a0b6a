import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookText from 'lucide-react-native/icons/book-text';
import Palette from 'lucide-react-native/icons/palette';
import Repeat from 'lucide-react-native/icons/repeat';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ayahKey, ayahsIn, type AyahRange } from '@/domain/quran/ayah';
import { ThemeChoice } from '@/parts/theme-choice';
import { useLocale } from '@/services/locale';
import { tajweedOnAtom, type ReaderView } from '@/services/reader-view';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import type { MenuTarget } from './reading-aids';
import type { HideAndReveal } from './use-hide-and-reveal';

type Props = Readonly<{
  view: ReaderView;
  inView: AyahRange;
  hide: HideAndReveal;
  onView: (view: ReaderView) => void;
  onZoom: (factor: number) => void;
  onMenu: (target: MenuTarget) => void;
  onClose: () => void;
}>;

export function OptionsSheet({ view, inView, hide, onView, onZoom, onMenu, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [isTajweedOn, setTajweedOn] = useAtom(tajweedOnAtom);
  const closing =
    <Args extends unknown[]>(action: (...args: Args) => void) =>
    (...args: Args): void => {
      onClose();
      action(...args);
    };
  const open = (href: string): (() => void) => closing(() => router.push(href));
  const hidden = hide.hiding ? (hide.hiding.keepsFirstWords ? 'but-first' : 'all') : 'none';

  return (
    <Sheet title={t`Reading options`} onClose={onClose}>
      <Choice
        label={t`View`}
        layout="chips"
        value={view}
        onChange={closing(onView)}
        options={[
          { value: 'page', label: t`Page` },
          { value: 'large-print', label: t`Large print` },
          { value: 'translation', label: t`Translation` },
        ]}
      />
      <ThemeChoice />
      {view === 'page' && (
        <View style={styles.wrap}>
          <Button
            kind="secondary"
            icon={ZoomIn}
            label={t`Zoom in`}
            style={styles.grow}
            onPress={closing(() => onZoom(1.5))}
          />
          <Button
            kind="secondary"
            icon={ZoomOut}
            label={t`Fit page`}
            style={styles.grow}
            onPress={closing(() => onZoom(0))}
          />
        </View>
      )}
      <Section>
        {view !== 'page' && (
          <Row chevron icon={ALargeSmall} title={t`Text size`} onPress={open('/settings/text-size')} />
        )}
        <Row chevron icon={BookText} title={t`Translation Settings`} onPress={open('/settings/translation')} />
        <Toggle icon={Palette} title={t`Tajweed colours`} value={isTajweedOn} onChange={setTajweedOn} />
        {isTajweedOn && <Row chevron title={t`What the colours mean`} onPress={open('/settings/tajweed')} />}
        <Row
          chevron
          icon={Repeat}
          title={t`Drill`}
          onPress={open(`/drill?from=${ayahKey(inView.first)}&to=${ayahKey(inView.last)}`)}
        />
      </Section>
      <Text variant="label" tone="accent">{t`Hide words`}</Text>
      <Choice
        label={t`Hide words`}
        layout="chips"
        value={hidden}
        onChange={closing((choice: string) => (choice === 'none' ? hide.showAll() : hide.hide(choice === 'but-first')))}
        options={[
          { value: 'none', label: t`Off` },
          { value: 'but-first', label: t`All but the first` },
          { value: 'all', label: t`All` },
        ]}
      />
      {view === 'page' && (
        <>
          <Text variant="label" tone="accent">{t`Ayahs on this page`}</Text>
          <View style={styles.wrap}>
            {ayahsIn(inView).map((ayah) => (
              <Chip key={ayah} label={formatDigits(ayahKey(ayah))} onPress={() => onMenu({ ayah })} />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});
