/** An item's checkbox. It also carries the screen-reader actions that stand for drag and swipe. */
import { Pressable } from 'react-native';
import { useIsDone, useIsSunk, useItemText } from '../../hooks/listDetail/useItemFields';
import type { RowCommands } from '../../hooks/listDetail/useRowCommands';
import type { Checklist } from '../../types/records';
import { CheckMark } from '../common';
import { CHECK_MARKS, useRowStyles } from './rowStyles';

export interface ItemCheckboxProps {
  itemId: string;
  list: Checklist;
  commands: RowCommands;
}

export const ItemCheckbox = ({ itemId, list, commands }: ItemCheckboxProps) => {
  const styles = useRowStyles();
  const text = useItemText(itemId);
  const isDone = useIsDone(itemId);
  const accessibilityActions =
    commands.accessibilityActions[useIsSunk(itemId) ? 'sunk' : 'movable'];
  const isReadOnly = list.deletedAt !== null;

  // The tick is the press feedback. A pressed style would add two renders to each one.
  return (
    <Pressable
      role="checkbox"
      aria-label={text}
      aria-checked={isDone}
      disabled={isReadOnly}
      accessibilityActions={isReadOnly ? undefined : accessibilityActions}
      onAccessibilityAction={({ nativeEvent }) =>
        commands.runAccessibilityAction(itemId, nativeEvent.actionName)
      }
      onPress={() => commands.toggleItem(itemId)}
      style={styles.checkbox}
    >
      <CheckMark isChecked={isDone} {...CHECK_MARKS[list.style]} />
    </Pressable>
  );
};
