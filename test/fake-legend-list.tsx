import { Fragment, isValidElement, useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

const WINDOW = 40;
const slot = (Part) => (isValidElement(Part) || !Part ? Part : <Part />);

/** jest lays nothing out, so the real list would stay empty. This shows a window of rows from the scroll position. */
export function LegendList({ ref, data, renderItem, keyExtractor, initialScrollIndex, extraData, testID, ...props }) {
  const [wanted, setFirst] = useState(initialScrollIndex?.index ?? initialScrollIndex ?? 0);
  const first = data.length <= WINDOW ? 0 : wanted;
  useImperativeHandle(ref, () => ({
    scrollToIndex: async ({ index }) => setFirst(index),
    getState: () => ({ sizeAtIndex: () => undefined }),
    scrollToOffset: async () => setFirst(0),
  }));
  return (
    <ScrollView testID={testID}>
      {slot(props.ListHeaderComponent)}
      {data.length === 0 && slot(props.ListEmptyComponent)}
      {data.slice(first, first + WINDOW).map((item, offset) => (
        <Fragment key={keyExtractor?.(item, first + offset) ?? offset}>
          {renderItem({ item, index: first + offset, data, extraData })}
        </Fragment>
      ))}
      {slot(props.ListFooterComponent)}
    </ScrollView>
  );
}
