import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import {
  findInsertedText,
  getRemainingText,
  hasLineBreak,
  isTooLong,
  joinLines,
  parseEntry,
  startsWithMarker,
} from '../../domain/listDetail/itemEntry';
import type { Suggestion } from '../../stores/types';
import { useStores } from '../useStores';
import { useItemDraft } from './useItemDraft';
import { useListView } from './useListView';

/** Returns the add field's text and the ways to turn it into items. */
export const useItemEntry = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = useStores();
  const { listId, viewState } = useListView();
  const [text, setText] = useItemDraft(listId);

  const revealRow = (itemId: string) => viewState.setState({ revealRequest: { itemId } });

  /** Adds each line of `entryText`. Lines that are too long or over the free limit stay in the field. */
  const addEntry = (entryText: string) => {
    const lines = parseEntry(entryText);
    const validLines = lines.filter(line => !isTooLong(line.text));
    const { addedIds, blockedBy, undo } = items.addItems(listId, validLines);
    setText(getRemainingText(lines, validLines.slice(0, addedIds.length)));

    const newestId = addedIds.at(-1);
    if (newestId) {
      revealRow(newestId);
    }
    if (newestId && lines.length > 1) {
      showToast(t('listDetail.add.pasted', { count: addedIds.length }), undo);
    }
    if (blockedBy) {
      navigation.navigate('Paywall', { reason: blockedBy, listId });
    }
  };

  const changeText = (nextText: string) => {
    const insertedText = findInsertedText(text, nextText);
    if (!hasLineBreak(insertedText)) {
      setText(nextText);
    } else if (startsWithMarker(insertedText)) {
      // A marker begins a new item, even directly after typed text.
      addEntry(nextText.replace(insertedText, match => `\n${match}`));
    } else if (parseEntry(nextText).length > 1) {
      addEntry(nextText);
    } else {
      setText(joinLines(nextText));
    }
  };

  const applySuggestion = ({ text: suggestedText, tickedItemId }: Suggestion) => {
    if (tickedItemId) {
      items.toggleItem(listId, tickedItemId);
      revealRow(tickedItemId);
      setText('');
    } else {
      addEntry(suggestedText);
    }
  };

  return { text, changeText, applySuggestion, submitText: () => addEntry(text) };
};
