import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGES_BY_JUZ } from '@/domain/hifz/pages-by-juz';
import { STRENGTHS } from '@/domain/hifz/revision';
import { useLocale } from '@/services/locale';
import { EachInTurn } from '@/ui/in-turn';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { StrengthMark } from './strength-mark';
import type { Strengths } from './use-revision';
import { STRENGTH_NAMES } from './wording';

const CELL = 8;
const CELL_GAP = 1.5;

type Props = Readonly<{ strengths: Strengths; onOpen: (juz: number) => void }>;

/** All 604 pages, in a block for each juz. */
export function StrengthMap({ strengths, onOpen }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  return (
    <>
      <View style={styles.map}>
        <EachInTurn share={1 / 5}>
          {PAGES_BY_JUZ.map((pages, index) => {
            const known = pages.flatMap((page) => strengths.get(page) ?? []);
            const counts = [
              index + 1,
              known.length,
              pages.length,
              known.filter((strength) => strength === 'weak').length,
            ];
            const [juz, memorised, all, weak] = counts.map(formatDigits);
            return (
              <Touchable
                key={index}
                aria-label={t`Juz ${juz}: ${memorised} of ${all} pages memorised, ${weak} weak`}
                style={styles.juz}
                onPress={() => onOpen(index + 1)}
              >
                <Text variant="caption" tone="muted">
                  {juz}
                </Text>
                <View style={styles.cells}>
                  {pages.map((page) => (
                    <StrengthMark key={page} strength={strengths.get(page) ?? 'none'} width={CELL} />
                  ))}
                </View>
              </Touchable>
            );
          })}
        </EachInTurn>
      </View>
      <View style={styles.legend}>
        {(['none', ...STRENGTHS] as const).map((strength) => (
          <View key={strength} style={styles.key}>
            <StrengthMark strength={strength} width={12} />
            <Text variant="caption" tone="muted">
              {t(STRENGTH_NAMES[strength])}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  juz: { width: '20%', alignItems: 'center', justifyContent: 'flex-start', borderRadius: radius.sm },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP, width: 5 * (CELL + CELL_GAP) },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
