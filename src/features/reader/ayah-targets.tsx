import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { bandsOf, type Layout } from '@/domain/mushaf/layout';
import type { AyahData } from '@/domain/mushaf/mushaf-data';
import { ayahRef, type AyahId } from '@/domain/quran/ayah';
import { directionProps } from '@/ui/direction-props';
import type { ReadingAids } from './reading-aids';

/** Makes an ayah a button for keyboards and screen readers. Fingers and mice have their own ways to its menu. */
export function ayahButtonProps(id: AyahId, hint: string, openMenu: ReadingAids['openMenu']): ViewProps {
  const { surah, ayah } = ayahRef(id);
  const open = (): void => openMenu({ ayah: id });
  return {
    testID: `ayah-${surah}-${ayah}`,
    role: 'button',
    accessible: true,
    focusable: true,
    accessibilityHint: hint,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: open,
    onAccessibilityTap: open,
    ...directionProps('rtl', 'ar').props,
    // A click that no pointer made has no count of presses.
    ...{ onClick: ({ detail }: MouseEvent) => !detail && open() },
  };
}

type Props = Readonly<{ layout: Layout; first: AyahId; ayahs: readonly AyahData[]; openMenu: ReadingAids['openMenu'] }>;

/** The page as a screen reader reads it: ayah by ayah, each placed on its longest line. */
export function AyahTargets({ layout, first, ayahs, openMenu }: Props): ReactNode {
  const { t } = useLingui();
  const hint = t`Opens the ayah’s menu`;
  return ayahs.map(({ text }, index) => {
    const id = (first + index) as AyahId;
    const { x, y, width, height } = bandsOf(layout, ({ ayah }) => ayah === id).reduce((longest, band) =>
      band.width > longest.width ? band : longest,
    );
    return (
      <View
        key={index}
        {...ayahButtonProps(id, hint, openMenu)}
        aria-label={text}
        style={[styles.target, { left: x, top: y, width, height }]}
      />
    );
  });
}

const styles = StyleSheet.create({ target: { position: 'absolute', cursor: 'auto' } });
