/** The raised copy of a row that follows the pointer during a drag. */
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Shadow } from '../../constants/theme';
import { findItem } from '../../hooks/listDetail/useListView';
import { useLibrary } from '../../hooks/useStores';
import type { Checklist } from '../../types/records';
import { RowCopy } from './RowCopy';

interface DraggedRowProps {
  itemId: string;
  list: Checklist;
  startTop: SharedValue<number>;
  offsetY: SharedValue<number>;
}

export const DraggedRow = ({ itemId, list, startTop, offsetY }: DraggedRowProps) => {
  const item = useLibrary(state => findItem(state, list.id, itemId));
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: startTop.get() + offsetY.get() }],
  }));
  return (
    <Animated.View aria-hidden testID="dragged-row" style={[styles.row, positionStyle]}>
      {item && <RowCopy item={item} list={list} />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none', ...Shadow.large },
});
