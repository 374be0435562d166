/** A drawing of a row with no controls, which a swipe or a drag moves in place of the row. */
import { View } from 'react-native';
import { useIsDone, useIsSunk } from '../../hooks/listDetail/useItemFields';
import { useTheme } from '../../hooks/useTheme';
import type { Checklist } from '../../types/records';
import { CheckMark, Icon } from '../common';
import { ItemLabel } from './ItemLabel';
import { CHECK_MARKS, HANDLE_ICON, useRowStyles } from './rowStyles';

interface RowCopyProps {
  itemId: string;
  list: Checklist;
}

export const RowCopy = ({ itemId, list }: RowCopyProps) => {
  const { colors } = useTheme();
  const styles = useRowStyles();
  const isDone = useIsDone(itemId);
  const isSunk = useIsSunk(itemId);
  return (
    <View style={styles[list.style]}>
      <View style={styles.checkbox}>
        <CheckMark isChecked={isDone} {...CHECK_MARKS[list.style]} />
      </View>
      <View style={styles.label}>
        <ItemLabel itemId={itemId} listStyle={list.style} />
      </View>
      <View style={styles.handle}>
        {!isSunk && <Icon {...HANDLE_ICON} color={colors.secondary} />}
      </View>
    </View>
  );
};
