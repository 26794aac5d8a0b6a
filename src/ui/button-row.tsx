import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Buttons at the end of a line, wrapping when the text is large. */
export function ButtonRow({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
