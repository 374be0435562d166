/** A row's drag handle. The list's gesture does the dragging; a tap opens the row's menu. */
import { memo } from 'react';
import { IconButton } from '../common';
import { HANDLE_ICON, useRowStyles } from './rowStyles';

interface DragHandleProps {
  itemId: string;
  /** Accessible name. */
  label: string;
  onPress(itemId: string): void;
}

export const DragHandle = memo(({ itemId, label, onPress }: DragHandleProps) => {
  const styles = useRowStyles();
  return (
    <IconButton
      testID="drag-handle"
      label={label}
      icon={HANDLE_ICON.name}
      iconSize={HANDLE_ICON.size}
      onPress={() => onPress(itemId)}
      style={styles.handle}
    />
  );
});
