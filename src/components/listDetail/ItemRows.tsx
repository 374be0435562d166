/** The virtualised rows of a list, below its notice and note. */
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { identity } from 'es-toolkit';
import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LIST_BOTTOM_PADDING } from '../../hooks/listDetail/createListLayout';
import { useListView, useViewState } from '../../hooks/listDetail/useListView';
import { useMovableRange } from '../../hooks/listDetail/useMovableRange';
import { useRowReveal } from '../../hooks/listDetail/useRowReveal';
import { useRowTransitions } from '../../hooks/listDetail/useRowTransitions';
import { EmptyState } from '../common';
import { ItemRow, type ItemRowProps } from './ItemRow';
import { ListIntro } from './ListIntro';
import { RowCell } from './RowCell';
import { RowScrollView } from './RowScrollView';

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 250;
const MAX_SPARE_CELL_COUNT = 10;
/** Measures a screenful of rows in each layout pass when the list opens, instead of two. */
const INITIAL_DRAW = { initialDrawBatchSize: 16 };

type ItemRowsProps = Omit<ItemRowProps, 'itemId'>;

export const ItemRows = memo(({ list, commands, swipeOffsetX }: ItemRowsProps) => {
  const { t } = useTranslation();
  const { listRef, rowOrder, viewState } = useListView();
  const rowIds = useStore(rowOrder, order => order.rowIds);
  const isDragging = useViewState(state => state.drag !== null);
  const keepRowInView = useRowReveal();
  const endRowTransitions = useRowTransitions();
  const refreshMovableRange = useMovableRange();
  const intro = useMemo(() => <ListIntro list={list} />, [list]);

  const renderRow = useCallback<ListRenderItem<string>>(
    ({ item: itemId }) => (
      <ItemRow itemId={itemId} list={list} commands={commands} swipeOffsetX={swipeOffsetX} />
    ),
    [commands, list, swipeOffsetX],
  );

  const handleGeometryChange = () => {
    keepRowInView();
    refreshMovableRange();
  };

  const handleScroll = () => {
    endRowTransitions();
    handleGeometryChange();
  };

  const handleScrollBeginDrag = () => {
    rowOrder.setInteraction('scroll', true);
    viewState.setState({ revealRequest: null });
  };

  return (
    <FlashList
      ref={listRef}
      testID="item-rows"
      data={rowIds}
      keyExtractor={identity}
      renderItem={renderRow}
      renderScrollComponent={RowScrollView}
      CellRendererComponent={RowCell}
      ListHeaderComponent={intro}
      ListEmptyComponent={
        rowIds.length === 0 ? (
          <EmptyState
            icon="list"
            title={t('listDetail.emptyTitle')}
            hint={t(list.deletedAt ? 'listDetail.emptyDeletedHint' : 'listDetail.emptyHint')}
          />
        ) : null
      }
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_SPARE_CELL_COUNT}
      overrideProps={INITIAL_DRAW}
      scrollEnabled={!isDragging}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onCommitLayoutEffect={handleGeometryChange}
      onScroll={handleScroll}
      onScrollBeginDrag={handleScrollBeginDrag}
      onScrollEndDrag={() => rowOrder.setInteraction('scroll', false)}
      contentContainerStyle={rowIds.length === 0 ? styles.emptyContent : styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING },
  emptyContent: { flexGrow: 1 },
});
