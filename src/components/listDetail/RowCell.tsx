/** The list's recycled container of one row. It slides when rows rearrange or make way for a drag. */
import type { Ref } from 'react';
import { StyleSheet, type View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { getRowShift } from '../../domain/listDetail/rowGeometry';
import { useViewState } from '../../hooks/listDetail/useListView';
import { ROW_TRANSITION_MS } from '../../hooks/listDetail/useRowTransitions';

interface RowCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

export const RowCell = ({ index, style, ...viewProps }: RowCellProps) => {
  const durationMs = useReducedMotion() ? 0 : ROW_TRANSITION_MS;
  const { shift, isDragged, rowTransition } = useViewState(
    useShallow(state => ({
      shift: state.drag ? getRowShift(state.drag, index) : 0,
      isDragged: state.drag?.fromIndex === index,
      rowTransition: state.rowTransition,
    })),
  );
  const motionStyle: CSSStyle<ViewStyle> = {
    transform: [{ translateY: shift }],
    transitionProperty: ['top', 'transform'],
    transitionDuration: [
      rowTransition === 'order' ? durationMs : 0,
      rowTransition === 'dragShift' ? durationMs : 0,
    ],
  };
  return <Animated.View {...viewProps} style={[style, motionStyle, isDragged && styles.hidden]} />;
};

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
