import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { space, type Colors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export type RowProps = Omit<TouchableProps, 'children' | 'onPress'> & {
  title: string;
  subtitle?: string;
  tone?: keyof Colors;
  icon?: LucideIcon;
  /** Shown before and after the text, as part of what is pressed. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Controls of their own, beside what is pressed. */
  actions?: ReactNode;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  onPress?: () => void;
};

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, tone, icon, leading, trailing, actions, chevron, onPress, style, ...rest } = props;
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone ?? 'accent'} />}
      {leading}
      <View style={styles.text}>
        <Text tone={tone}>{title}</Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {chevron && <Icon icon={ChevronRight} tone="muted" size={18} mirrored />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main} {...rest}>
          {content}
        </Touchable>
      ) : (
        <View testID={rest.testID} style={styles.main}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
});
