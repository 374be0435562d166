/** An item's text, struck through once it is done, and its number in a numbered list. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { useIsDone, useItemText } from '../../hooks/listDetail/useItemFields';
import { useListView } from '../../hooks/listDetail/useListView';
import type { ListStyle } from '../../types/records';
import { AppText } from '../common';

interface ItemLabelProps {
  itemId: string;
  listStyle: ListStyle;
}

/** The number follows the manual order, so a step keeps it when it sinks. */
const ItemNumber = ({ itemId }: Pick<ItemLabelProps, 'itemId'>) => {
  const { t } = useTranslation();
  const isDone = useIsDone(itemId);
  const index = useStore(useListView().rowOrder, order => order.manualIds.indexOf(itemId));
  return (
    <AppText variant="label" color={isDone ? 'secondary' : 'accent'} style={styles.number}>
      {t('listDetail.item.number', { position: index + 1 })}
    </AppText>
  );
};

export const ItemLabel = ({ itemId, listStyle }: ItemLabelProps) => {
  const text = useItemText(itemId);
  const isDone = useIsDone(itemId);
  return (
    <>
      {listStyle === 'numbered' && <ItemNumber itemId={itemId} />}
      <AppText
        variant={listStyle === 'compact' ? 'detail' : 'body'}
        color={isDone ? 'secondary' : 'text'}
        style={[styles.text, listStyle === 'compact' && styles.compact, isDone && styles.done]}
      >
        {text}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  number: { minWidth: Spacing.lg + Spacing.xs, fontVariant: ['tabular-nums'] },
  text: { flex: 1, minWidth: 0, paddingVertical: Spacing.smd },
  compact: { paddingVertical: Spacing.xs },
  done: { textDecorationLine: 'line-through' },
});
