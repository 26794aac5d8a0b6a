import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconProps } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/touchable';

type Props = Omit<TouchableProps, 'children'> &
  Pick<IconProps, 'icon' | 'filled'> & { caption: string; isOn?: boolean };

export const BarButton = memo(function BarButton({ icon, filled, caption, isOn, ...touchable }: Props): ReactNode {
  const tone = isOn ? 'accent' : 'muted';
  return (
    <Touchable style={styles.button} {...touchable}>
      <Icon icon={icon} filled={filled} tone={isOn ? 'accent' : 'ink'} />
      <Text variant="caption" size={11} tone={tone} align="center" maxFontSizeMultiplier={1.15}>
        {caption}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: space.xs },
});
