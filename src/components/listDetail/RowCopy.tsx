/** A drawing of a row with no controls, which a swipe or a drag moves in place of the row. */
import { View } from 'react-native';
import { useIsSunk } from '../../hooks/listDetail/useListView';
import { useTheme } from '../../hooks/useTheme';
import type { Checklist, Item } from '../../types/records';
import { CheckMark, Icon } from '../common';
import { ItemLabel } from './ItemLabel';
import { CHECK_MARKS, HANDLE_ICON, useRowStyles } from './rowStyles';

interface RowCopyProps {
  item: Item;
  list: Checklist;
}

export const RowCopy = ({ item, list }: RowCopyProps) => {
  const { colors } = useTheme();
  const styles = useRowStyles();
  const isSunk = useIsSunk(item.id);
  return (
    <View style={styles[list.style]}>
      <View style={styles.checkbox}>
        <CheckMark isChecked={item.done} {...CHECK_MARKS[list.style]} />
      </View>
      <View style={styles.label}>
        <ItemLabel item={item} listStyle={list.style} />
      </View>
      <View style={styles.handle}>
        {!isSunk && <Icon {...HANDLE_ICON} color={colors.secondary} />}
      </View>
    </View>
  );
};
