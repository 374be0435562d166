/**
 * The list's scroll view, which records its offset for the gestures. The list's own record is
 * stale after its header changes height without a scroll.
 */
import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useListView } from '../../hooks/listDetail/useListView';

interface RowScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

export const RowScrollView = ({ onScroll, ...scrollViewProps }: RowScrollViewProps) => {
  const { layout } = useListView();
  return (
    <ScrollView
      {...scrollViewProps}
      scrollEventThrottle={1}
      onScroll={event => {
        layout.setScrollOffset(event.nativeEvent.contentOffset.y);
        onScroll?.(event);
      }}
    />
  );
};
