import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useStores } from '../useStores';
import { useSaveOnExit } from './useSaveOnExit';

/** State for the text in the add field of `listId`. It survives leaving the list and a restart. */
export const useItemDraft = (listId: string) => {
  const { itemDrafts, library } = useStores();
  const [text, setText] = useState(() => itemDrafts.getState().textByListId[listId] ?? '');
  const textRef = useRef(text);

  useLayoutEffect(() => {
    textRef.current = text;
  }, [text]);

  const saveDraft = useCallback(() => {
    const { textByListId } = itemDrafts.getState();
    if (textRef.current === (textByListId[listId] ?? '')) {
      return;
    }
    const drafts = Object.entries({ ...textByListId, [listId]: textRef.current }).filter(
      ([draftListId, draftText]) => draftText !== '' && library.getState().lists.has(draftListId),
    );
    itemDrafts.updateState({ textByListId: Object.fromEntries(drafts) });
  }, [itemDrafts, library, listId]);

  useSaveOnExit(saveDraft);

  return [text, setText] as const;
};
