/** One item: checkbox, text and drag handle. It subscribes to its own item, so a tick renders one row. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { findItem, useIsSunk, useListView, useViewState } from '../../hooks/listDetail/useListView';
import type { RowCommands } from '../../hooks/listDetail/useRowCommands';
import { useLibrary } from '../../hooks/useStores';
import type { Checklist } from '../../types/records';
import { CheckMark, Touchable } from '../common';
import { DragHandle } from './DragHandle';
import { ItemEditor } from './ItemEditor';
import { ItemLabel } from './ItemLabel';
import { CHECK_MARKS, useRowStyles } from './rowStyles';
import { SwipedRow } from './SwipedRow';

export interface ItemRowProps {
  itemId: string;
  list: Checklist;
  commands: RowCommands;
  swipeOffsetX: SharedValue<number>;
}

export const ItemRow = memo(({ itemId, list, commands, swipeOffsetX }: ItemRowProps) => {
  const { t } = useTranslation();
  const { listId } = useListView();
  const styles = useRowStyles();
  const item = useLibrary(state => findItem(state, listId, itemId));
  const isEditing = useViewState(state => state.edit?.itemId === itemId);
  const isSwiped = useViewState(state => state.swipedItemId === itemId);
  const isSunk = useIsSunk(itemId);
  if (!item) {
    return null;
  }
  const isReadOnly = list.deletedAt !== null;
  const accessibilityActions = commands.accessibilityActions[isSunk ? 'sunk' : 'movable'];

  const checkbox = (
    <Touchable
      role="checkbox"
      label={item.text}
      aria-checked={item.done}
      disabled={isReadOnly}
      accessibilityActions={isReadOnly ? undefined : accessibilityActions}
      onAccessibilityAction={({ nativeEvent }) =>
        commands.runAccessibilityAction(itemId, nativeEvent.actionName)
      }
      onPress={() => commands.toggleItem(itemId)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={item.done} {...CHECK_MARKS[list.style]} />
    </Touchable>
  );

  if (isEditing && !isReadOnly) {
    return <ItemEditor itemId={itemId} checkbox={checkbox} onDelete={commands.deleteItem} />;
  }
  return (
    <>
      <View style={styles[list.style]}>
        {checkbox}
        <Touchable
          label={t('listDetail.item.edit', { text: item.text })}
          disabled={isReadOnly}
          onPress={() => commands.startEdit(itemId)}
          style={styles.label}
        >
          <ItemLabel item={item} listStyle={list.style} />
        </Touchable>
        {isSunk || isReadOnly ? (
          <View style={styles.handle} />
        ) : (
          <DragHandle
            itemId={itemId}
            label={t('listDetail.item.reorder', { text: item.text })}
            onPress={commands.openRowMenu}
          />
        )}
      </View>
      {isSwiped && <SwipedRow item={item} list={list} offsetX={swipeOffsetX} />}
    </>
  );
});
