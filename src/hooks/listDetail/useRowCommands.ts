import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import {
  findMoveIndex,
  findPrecedingId,
  ROW_MOVES,
  type RowMove,
} from '../../domain/listDetail/rowOrder';
import type { IconName } from '../../types/icon';
import type { Item } from '../../types/records';
import { useServices } from '../useServices';
import { useSheet, type MenuOption } from '../useSheet';
import { useStores } from '../useStores';
import { useItemEditing } from './useItemEditing';
import { findItem, useListView } from './useListView';

const MOVE_ICONS: Record<RowMove, IconName> = {
  top: 'arrow-up-circle-outline',
  up: 'arrow-up',
  down: 'arrow-down',
  bottom: 'arrow-down-circle-outline',
};

/** Returns what a row's controls and gestures do. One instance serves every row of a list. */
export const useRowCommands = () => {
  const { t } = useTranslation();
  const { haptics, screenReader } = useServices();
  const { items, library } = useStores();
  const { openMenu } = useSheet();
  const { listId, rowOrder, viewState } = useListView();
  const editing = useItemEditing();

  return useMemo(() => {
    /** The handler ignores a press during a swipe or a drag, which is accidental. */
    const createPressHandler = (handlePress: (item: Item) => void) => (itemId: string) => {
      const item = findItem(library.getState(), listId, itemId);
      const { drag, swipedItemId } = viewState.getState();
      if (item && !drag && !swipedItemId) {
        handlePress(item);
      }
    };

    const toggleItem = ({ id }: Item) => {
      haptics.triggerFeedback('toggle');
      if (viewState.getState().revealRequest?.itemId === id) {
        // The list must not scroll after the row when it sinks.
        viewState.setState({ revealRequest: null });
      }
      rowOrder.toggleInPlace(id, () => items.toggleItem(listId, id));
    };

    const deleteItem = (itemId: string) => {
      if (viewState.getState().edit?.itemId === itemId) {
        editing.closeEditor();
      }
      const item = findItem(library.getState(), listId, itemId);
      if (item) {
        const undo = items.deleteItem(listId, itemId);
        showToast(t('listDetail.item.deleted', { text: item.text }), undo);
      }
    };

    const moveItemToIndex = (itemId: string, toIndex: number) => {
      const precedingId = findPrecedingId(rowOrder.getState().rowIds, itemId, toIndex);
      items.reorderItem(listId, itemId, precedingId);
    };

    const moveItem = (itemId: string, move: RowMove) => {
      const order = rowOrder.getState();
      const toIndex = findMoveIndex(order, itemId, move);
      if (toIndex !== null) {
        moveItemToIndex(itemId, toIndex);
        screenReader.announceMessage(
          t('listDetail.item.position', { position: toIndex + 1, total: order.rowIds.length }),
        );
      }
    };

    /** Offers everything that dragging and swiping do, without a gesture. */
    const openRowMenu = ({ id, text }: Item) => {
      const moveOptions = ROW_MOVES.filter(
        move => findMoveIndex(rowOrder.getState(), id, move) !== null,
      ).map((move): MenuOption => ({
        label: t(`listDetail.item.moves.${move}`),
        icon: MOVE_ICONS[move],
        onSelect: () => moveItem(id, move),
      }));
      openMenu(text, [
        ...moveOptions,
        {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onSelect: () => deleteItem(id),
        },
      ]);
    };

    const deleteAction = { name: 'delete', label: t('common.delete') };
    const moveActions = ROW_MOVES.map(name => ({
      name,
      label: t(`listDetail.item.moves.${name}`),
    }));

    const runAccessibilityAction = (itemId: string, actionName: string) => {
      const move = ROW_MOVES.find(name => name === actionName);
      if (move) {
        moveItem(itemId, move);
      } else if (actionName === deleteAction.name) {
        deleteItem(itemId);
      }
    };

    return {
      toggleItem: createPressHandler(toggleItem),
      startEdit: createPressHandler(editing.startEdit),
      openRowMenu: createPressHandler(openRowMenu),
      deleteItem,
      moveItemToIndex,
      runAccessibilityAction,
      accessibilityActions: { movable: [...moveActions, deleteAction], sunk: [deleteAction] },
    };
  }, [editing, haptics, items, library, listId, openMenu, rowOrder, screenReader, t, viewState]);
};

export type RowCommands = ReturnType<typeof useRowCommands>;
