import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, space } from './theme';

export type ListRef = LegendListRef;

/** A virtualised list in the readable column, for a `Screen` with `scroll={false}`. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<ListRef> }): ReactNode {
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  const column = { paddingLeft: margin, paddingRight: margin, paddingBottom: space.xl };
  return (
    <LegendList
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
      style={StyleSheet.flatten([styles.list, props.style])}
      contentContainerStyle={StyleSheet.flatten([column, props.contentContainerStyle])}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
