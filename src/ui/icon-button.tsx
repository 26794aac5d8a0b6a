import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from './icon';
import { radius } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type Props = Omit<TouchableProps, 'children'> & IconProps & { label: string };

export function IconButton({ label, icon, tone, size, filled, mirrored, style, ...rest }: Props): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
      <Icon icon={icon} tone={tone} size={size} filled={filled} mirrored={mirrored} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
