import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { Star } from './star';
import { Text } from './text';
import { space } from './theme';

type Props = Readonly<{
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Readonly<{ label: string; onPress: () => void }>;
  /** Further ways on, below the action. */
  children?: ReactNode;
}>;

/** An empty, denied or failed state, with what to do next. */
export function StateMessage({ icon, title, message, action, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Star size={88} fill="surface">
        <Icon icon={icon} tone="accent" size={30} />
      </Star>
      <Text role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  message: { maxWidth: 420 },
});
