import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type Props = Omit<TouchableProps, 'children'> & { label: string; selected?: boolean; icon?: LucideIcon };

export function Chip({ label, selected, icon, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const tone = selected ? 'onAccent' : 'ink';
  const ground = { backgroundColor: selected ? colors.accent : colors.sunken };
  return (
    <Touchable style={[styles.chip, ground, style]} {...rest}>
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
