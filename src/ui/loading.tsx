import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from './theme';

export function Loading(): ReactNode {
  const { t } = useLingui();
  return <ActivityIndicator aria-label={t`Loading`} color={useTheme().colors.accent} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xxl } });
