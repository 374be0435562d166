/** One item: checkbox, text and drag handle, or its editor. Each part subscribes to what it shows. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useIsSunk, useItemText } from '../../hooks/listDetail/useItemFields';
import { useViewState } from '../../hooks/listDetail/useListView';
import { Touchable } from '../common';
import { DragHandle } from './DragHandle';
import { ItemCheckbox, type ItemCheckboxProps } from './ItemCheckbox';
import { ItemEditor } from './ItemEditor';
import { ItemLabel } from './ItemLabel';
import { useRowStyles } from './rowStyles';
import { SwipedRow } from './SwipedRow';

export interface ItemRowProps extends ItemCheckboxProps {
  swipeOffsetX: SharedValue<number>;
}

export const ItemRow = memo(({ itemId, list, commands, swipeOffsetX }: ItemRowProps) => {
  const { t } = useTranslation();
  const styles = useRowStyles();
  const text = useItemText(itemId);
  const isEditing = useViewState(state => state.edit?.itemId === itemId);
  const isSwiped = useViewState(state => state.swipedItemId === itemId);
  const isSunk = useIsSunk(itemId);
  const isReadOnly = list.deletedAt !== null;
  const checkbox = <ItemCheckbox itemId={itemId} list={list} commands={commands} />;

  if (isEditing && !isReadOnly) {
    return <ItemEditor itemId={itemId} checkbox={checkbox} onDelete={commands.deleteItem} />;
  }
  return (
    <>
      <View style={styles[list.style]}>
        {checkbox}
        <Touchable
          label={t('listDetail.item.edit', { text })}
          disabled={isReadOnly}
          onPress={() => commands.startEdit(itemId)}
          style={styles.label}
        >
          <ItemLabel itemId={itemId} listStyle={list.style} />
        </Touchable>
        {isSunk || isReadOnly ? (
          <View style={styles.handle} />
        ) : (
          <DragHandle
            itemId={itemId}
            label={t('listDetail.item.reorder', { text })}
            onPress={commands.openRowMenu}
          />
        )}
      </View>
      {isSwiped && <SwipedRow itemId={itemId} list={list} offsetX={swipeOffsetX} />}
    </>
  );
});
