import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import {
  createPreviewItems,
  findPreviewError,
  getKeptItems,
  hasEditedText,
  type PreviewItem,
} from '../../domain/ai/preview';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSheet } from '../useSheet';
import { useStores } from '../useStores';
import { useGeneration } from './useGeneration';
import { useTargetList } from './useTargetList';

/** The Preview's items, and its edit, regenerate and save actions. */
export const usePreview = ({ navigation, route }: ScreenProps<'AiPreview'>) => {
  const { input, generation, categoryId } = route.params;
  const { t } = useTranslation();
  const stores = useStores();
  const { openConfirmation } = useSheet();
  const targetList = useTargetList(input.listId);
  const [items, setItems] = useState(() => createPreviewItems(generation.items));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const generationState = useGeneration(generation.warning);
  const disableLeaveGuard = useLeaveGuard(true, {
    title: t('ai.preview.discardTitle'),
    message: t('ai.preview.discardMessage'),
  });
  const keptItems = getKeptItems(items);

  const updateItem = (itemIndex: number, patch: Partial<PreviewItem>) =>
    setItems(current =>
      current.map((item, index) => (index === itemIndex ? { ...item, ...patch } : item)),
    );

  const replaceItems = () => {
    setIsSubmitted(false);
    generationState.generateItems({ ...input, listId: targetList?.id }, nextGeneration => {
      setItems(createPreviewItems(nextGeneration.items));
      generationState.setError(nextGeneration.warning);
    });
  };

  const regenerateItems = () =>
    hasEditedText(items)
      ? openConfirmation({
          title: t('ai.preview.replaceTitle'),
          message: t('ai.preview.replaceMessage'),
          confirmLabel: t('ai.preview.replaceConfirm'),
          onConfirm: replaceItems,
        })
      : replaceItems();

  const createList = () => {
    const result = stores.lists.createList(
      { title: input.title, categoryId },
      { source: 'ai', items: keptItems },
    );
    if (result.blockedBy) {
      navigation.navigate('Paywall', { reason: result.blockedBy });
      return;
    }
    disableLeaveGuard();
    // The new list replaces both AI screens. Home keeps its route, and so its filter.
    const listRoute = { name: 'ListDetail', params: { listId: result.listId } };
    navigation.dispatch(({ routes }) =>
      CommonActions.reset({ index: 1, routes: [{ name: 'Home', key: routes[0]?.key }, listRoute] }),
    );
  };

  const addToList = (listId: string) => {
    // `addItems` would add only what fits, and the rest would be lost with the Preview.
    if (keptItems.length > stores.items.getRemainingCapacity(listId)) {
      navigation.navigate('Paywall', { reason: 'items', listId });
      return;
    }
    const { addedIds, undo } = stores.items.addItems(listId, keptItems);
    showToast(t('listDetail.add.pasted', { count: keptItems.length }), undo);
    disableLeaveGuard();
    navigation.popTo('ListDetail', { listId, itemId: addedIds.at(-1) });
  };

  const saveItems = () => {
    setIsSubmitted(true);
    // The screen loses focus on the first save, so a double tap saves once.
    if (!navigation.isFocused() || findPreviewError(items)) {
      return;
    }
    if (targetList) {
      addToList(targetList.id);
    } else {
      createList();
    }
  };

  return {
    items,
    keptCount: keptItems.length,
    isNewList: !targetList,
    saveError: isSubmitted ? findPreviewError(items) : null,
    generationState,
    updateItem,
    regenerateItems,
    saveItems,
  } as const;
};
