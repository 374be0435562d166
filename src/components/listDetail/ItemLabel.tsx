/** An item's text, struck through once it is done, and its number in a numbered list. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { useListView } from '../../hooks/listDetail/useListView';
import type { Item, ListStyle } from '../../types/records';
import { AppText } from '../common';

interface ItemLabelProps {
  item: Item;
  listStyle: ListStyle;
}

/** The number follows the manual order, so a step keeps it when it sinks. */
const ItemNumber = ({ item }: Pick<ItemLabelProps, 'item'>) => {
  const { t } = useTranslation();
  const index = useStore(useListView().rowOrder, order => order.manualIds.indexOf(item.id));
  return (
    <AppText variant="label" color={item.done ? 'secondary' : 'accent'} style={styles.number}>
      {t('listDetail.item.number', { position: index + 1 })}
    </AppText>
  );
};

export const ItemLabel = ({ item, listStyle }: ItemLabelProps) => (
  <>
    {listStyle === 'numbered' && <ItemNumber item={item} />}
    <AppText
      variant={listStyle === 'compact' ? 'detail' : 'body'}
      color={item.done ? 'secondary' : 'text'}
      style={[styles.text, listStyle === 'compact' && styles.compact, item.done && styles.done]}
    >
      {item.text}
    </AppText>
  </>
);

const styles = StyleSheet.create({
  number: { minWidth: Spacing.lg, fontVariant: ['tabular-nums'] },
  text: { flex: 1, paddingVertical: Spacing.smd },
  compact: { paddingVertical: Spacing.xs },
  done: { textDecorationLine: 'line-through' },
});
