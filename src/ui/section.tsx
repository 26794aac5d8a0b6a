import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Divider } from './divider';
import { Text } from './text';
import { space } from './theme';

type Props = Readonly<{ title?: string; footer?: string; padded?: boolean; children: ReactNode }>;

/** A titled card. Its children are rows with rules between them or, if `padded`, anything else. */
export function Section({ title, footer, padded = false, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      {!!title && (
        <Text role="heading" aria-level={2} variant="label" tone="accent" style={styles.aside}>
          {title}
        </Text>
      )}
      <Card padded={padded}>
        {padded
          ? children
          : Children.toArray(children).map((child, index) => (
              <Fragment key={(child as { key?: string }).key ?? index}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))}
      </Card>
      {!!footer && (
        <Text variant="caption" tone="muted" style={styles.aside}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
});
