/** The raised copy of a row that follows the pointer during a drag. */
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Shadow } from '../../constants/theme';
import { useViewState } from '../../hooks/listDetail/useListView';
import type { Checklist } from '../../types/records';
import { RowCopy } from './RowCopy';

interface DraggedRowProps {
  list: Checklist;
  startTop: SharedValue<number>;
  offsetY: SharedValue<number>;
}

export const DraggedRow = ({ list, startTop, offsetY }: DraggedRowProps) => {
  const itemId = useViewState(state => state.drag?.itemId);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: startTop.get() + offsetY.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.row, positionStyle]}>
      {itemId && (
        <View testID="dragged-row" style={styles.raised}>
          <RowCopy itemId={itemId} list={list} />
        </View>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  raised: Shadow.large,
});
