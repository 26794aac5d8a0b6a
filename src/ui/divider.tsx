import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

export function Divider(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().colors.border }} />;
}
