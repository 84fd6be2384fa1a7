import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`. The browser reports a layout late, and
 * FlashList throws if that row has gone by then; such reports are dropped here.
 */
export const ListCell = ({ index, onLayout, ...props }) => {
  const shownIndex = useRef(index);
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => {
      shownIndex.current = null;
    };
  }, [index]);
  return (
    <View
      {...props}
      onLayout={event => shownIndex.current === index && onLayout(event)}
    />
  );
};
