/** A virtualised column of list cards. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Size, Spacing } from '../../constants/theme';
import { useCardMenu } from '../../hooks/useCardMenu';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import type { Checklist, Item } from '../../types/records';
import { ListCard } from './ListCard';

/** Lets the last card scroll clear of the floating button and of a toast. */
const BOTTOM_CLEARANCE = Size.floatingButton + Spacing.xl;
/** How far beyond the viewport cards are rendered, in points. */
const DRAW_DISTANCE = 150;

interface Card {
  list: Checklist;
  matchedItem?: Item | null;
}

interface ListCardsProps {
  cards: Card[];
  /** The column scrolls to its top when this value changes. */
  scrollResetKey?: string;
  getBadge?(list: Checklist): string | undefined;
}

export const ListCards = ({ cards, scrollResetKey, getBadge }: ListCardsProps) => {
  const insets = useSafeAreaInsets();
  const openCardMenu = useCardMenu();
  const { findCategory } = useCategoryIndex();
  const listRef = useRef<FlashListRef<Card>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={cards}
      keyExtractor={({ list }) => list.id}
      renderItem={({ item: { list, matchedItem } }) => (
        <ListCard
          list={list}
          category={findCategory(list.categoryId)}
          matchedItem={matchedItem}
          badge={getBadge?.(list)}
          onOpenMenu={openCardMenu}
        />
      )}
      // A new list is inserted first and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: BOTTOM_CLEARANCE + insets.bottom }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: Spacing.smd },
});
