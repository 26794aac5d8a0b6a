import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { ground: 'accent', tone: 'onAccent' },
  secondary: { ground: 'accentSoft', tone: 'accent' },
  danger: { ground: 'dangerSoft', tone: 'danger' },
  plain: { ground: undefined, tone: 'accent' },
} as const;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  maxFontSizeMultiplier?: number;
};

export function Button({ label, kind = 'primary', icon, maxFontSizeMultiplier, style, ...rest }: Props): ReactNode {
  const { colors } = useTheme();
  const { ground, tone } = KINDS[kind];
  return (
    <Touchable style={[styles.button, ground && { backgroundColor: colors[ground] }, style]} {...rest}>
      {icon && <Icon icon={icon} tone={tone} size={20} />}
      <Text
        variant="label"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
