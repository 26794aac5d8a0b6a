import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

type Props = Readonly<{
  title: string;
  subtitle: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: 1 | -1) => void;
}>;

/** A day or a month in both calendars, between two arrows. */
export function PeriodBar({ title, subtitle, previousLabel, nextLabel, onStep }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} mirrored label={previousLabel} onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.dates}>
        <Text variant="label" align="center">
          {title}
        </Text>
        <Text variant="caption" tone="goldInk" align="center">
          {subtitle}
        </Text>
      </View>
      <IconButton icon={ChevronRight} mirrored label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  dates: { flex: 1, paddingVertical: space.sm },
});
