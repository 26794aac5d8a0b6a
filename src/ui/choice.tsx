import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from './chip';
import { Divider } from './divider';
import { Icon } from './icon';
import { Row } from './row';
import { space } from './theme';

export type Option<T> = Readonly<{ value: T; label: string; description?: string; testID?: string }>;

export type ChoiceProps<T> = Readonly<{
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Chips suit a few short options; they wrap when the text is large. */
  layout?: 'rows' | 'chips';
}>;

export function Choice<T>({ label, options, value, onChange, layout = 'rows' }: ChoiceProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={layout === 'chips' && styles.chips}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        const radio = {
          role: 'radio' as const,
          'aria-checked': isChosen,
          testID: option.testID,
          onPress: () => onChange(option.value),
        };
        if (layout === 'chips') {
          return <Chip key={index} {...radio} label={option.label} selected={isChosen} style={styles.chip} />;
        }
        const mark = <Icon icon={isChosen ? CircleCheck : Circle} tone={isChosen ? 'accent' : 'outline'} />;
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Row {...radio} title={option.label} subtitle={option.description} trailing={mark} />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
});
