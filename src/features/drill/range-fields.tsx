import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOST_DRILL_AYAHS } from '@/domain/audio/drill';
import { surahOf } from '@/domain/audio/sequence';
import { ayahKey, type AyahId, type AyahRange } from '@/domain/quran/ayah';
import { quarterOf, quarterRange } from '@/domain/quran/divisions';
import { parseGoTo } from '@/domain/quran/go-to';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { goToProblem } from '@/services/go-to-problem';
import { useLocale } from '@/services/locale';
import { ayahName, pageName, surahName } from '@/services/quran-names';
import { Chip } from '@/ui/chip';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';

export type TypedRange = Readonly<{ from: string; to: string }>;
type End = Readonly<{ ayah?: AyahId; error?: string }>;

/** An ayah, or a page, which stands for its first or its last ayah. */
function readEnd(text: string, end: keyof AyahRange): End {
  const goTo = parseGoTo(text);
  if (goTo.kind === 'page') return { ayah: pageRange(goTo.page)[end] };
  return goTo.kind === 'ayah' ? goTo : { error: goToProblem(goTo) };
}

export function readRange(typed: TypedRange): { from: End; to: End; range?: AyahRange } {
  const [from, to] = [readEnd(typed.from, 'first'), readEnd(typed.to, 'last')];
  if (!from.ayah || !to.ayah) return { from, to };
  if (to.ayah < from.ayah) return { from, to: { error: t`The end comes before the start.` } };
  if (to.ayah - from.ayah >= MOST_DRILL_AYAHS) return { from, to: { error: t`A drill has at most 300 ayahs.` } };
  return { from, to, range: { first: from.ayah, last: to.ayah } };
}

export function RangeFields({
  typed,
  onChange,
}: Readonly<{ typed: TypedRange; onChange: (typed: TypedRange) => void }>): ReactNode {
  const { formatDigits } = useLocale();
  const ends = readRange(typed);
  const start = ends.from.ayah;
  const shortcuts: [string, AyahRange][] = start
    ? [
        [pageName(pageOf(start)), pageRange(pageOf(start))],
        [t`This quarter`, quarterRange(quarterOf(start))],
        [surahName(surahOf(start).number), surahOf(start)],
      ]
    : [];
  const field = (end: keyof TypedRange, label: string): ReactNode => (
    <View style={styles.field}>
      <TextField
        label={label}
        inputMode="decimal"
        value={typed[end]}
        hint={ends[end].ayah && ayahName(ends[end].ayah)}
        error={ends[end].error}
        onChangeText={(text) => onChange({ ...typed, [end]: text })}
      />
    </View>
  );
  return (
    <>
      <View style={styles.wrap}>
        {field('from', t`From`)}
        {field('to', t`To`)}
      </View>
      <View style={styles.wrap}>
        {shortcuts.map(([label, { first, last }]) => (
          <Chip
            key={label}
            label={label}
            selected={ends.range?.first === first && ends.range.last === last}
            onPress={() => onChange({ from: formatDigits(ayahKey(first)), to: formatDigits(ayahKey(last)) })}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
