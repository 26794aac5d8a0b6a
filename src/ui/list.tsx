import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { InTurn } from './in-turn';
import { COLUMN_WIDTH, space } from './theme';

export type ListRef = LegendListRef;

type Props<Item> = LegendListProps<Item> &
  Required<Pick<LegendListProps<Item>, 'renderItem' | 'estimatedItemSize'>> & {
    ref?: Ref<ListRef>;
    /** Whether a row is made without waiting its turn. */
    isAtOnce?: (index: number) => boolean;
    /** The list goes back to its top at each change of this. */
    topAt?: unknown;
  };

const DP_IN_A_TURN = 300;

/** A virtualised list in the readable column, for a `Screen` with `scroll={false}`. */
export function List<Item>({ ref, renderItem, isAtOnce, topAt, ...props }: Props<Item>): ReactNode {
  const list = useRef<ListRef>(null);
  useImperativeHandle(ref, () => list.current!, []);
  // Asking the list where it stands would make a browser lay the page out.
  const isScrolled = useRef(false);
  useEffect(() => {
    if (topAt !== undefined && isScrolled.current) void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topAt]);
  const margin = Math.max(0, (useWindowDimensions().width - COLUMN_WIDTH) / 2);
  const column = { paddingLeft: margin, paddingRight: margin, paddingBottom: space.xl };
  const share = Math.min(1, props.estimatedItemSize / DP_IN_A_TURN);
  const heightOf = (index: number): number => list.current?.getState().sizeAtIndex(index) ?? props.estimatedItemSize;
  return (
    <LegendList
      ref={list}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
      onScroll={(event) => {
        isScrolled.current = event.nativeEvent.contentOffset.y > 0;
        props.onScroll?.(event);
      }}
      renderItem={(row) => (
        <InTurn
          atOnce={isAtOnce?.(row.index)}
          share={share}
          meanwhile={() => <View style={{ height: heightOf(row.index) }} />}
        >
          {renderItem(row)}
        </InTurn>
      )}
      style={StyleSheet.flatten([styles.list, props.style])}
      contentContainerStyle={StyleSheet.flatten([column, props.contentContainerStyle])}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
