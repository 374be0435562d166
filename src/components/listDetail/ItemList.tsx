/** The rows of a list under its swipe and drag gestures. One set of gestures serves every row. */
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import { isTooLong } from '../../domain/listDetail/itemEntry';
import { useDragToReorder } from '../../hooks/listDetail/useDragToReorder';
import { useViewState } from '../../hooks/listDetail/useListView';
import { useRowCommands } from '../../hooks/listDetail/useRowCommands';
import { useSwipeToDelete } from '../../hooks/listDetail/useSwipeToDelete';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { Checklist } from '../../types/records';
import { DraggedRow } from './DraggedRow';
import { ItemRows } from './ItemRows';

interface ItemListProps {
  list: Checklist;
}

export const ItemList = ({ list }: ItemListProps) => {
  const isEditable = list.deletedAt === null;
  const commands = useRowCommands();
  const drag = useDragToReorder(isEditable, commands.moveItemToIndex);
  const swipe = useSwipeToDelete(isEditable, commands.deleteItem);
  const gestures = useCompetingGestures(drag.handleGesture, drag.longPressGesture, swipe.gesture);
  // Any other edit is saved on leaving.
  useLeaveGuard(useViewState(({ edit }) => edit !== null && isTooLong(edit.text)));

  return (
    <GestureDetector gesture={gestures}>
      <View style={styles.list}>
        <ItemRows list={list} commands={commands} swipeOffsetX={swipe.offsetX} />
        <DraggedRow list={list} startTop={drag.startTop} offsetY={drag.offsetY} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
});
