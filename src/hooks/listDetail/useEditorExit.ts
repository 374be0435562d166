import { noop } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';
import { isTooLong } from '../../domain/listDetail/itemEntry';
import { useServices } from '../useServices';
import { useItemEditing } from './useItemEditing';
import { useListView } from './useListView';
import { useSaveOnExit } from './useSaveOnExit';

/**
 * Ends the edit of `itemId` when focus leaves its editor, or the editor unmounts because its row is
 * recycled or the screen closes. Returns the focus handlers for the editor's container.
 */
export const useEditorExit = (itemId: string) => {
  const { clock } = useServices();
  const { viewState } = useListView();
  const { saveEdit, finishEdit } = useItemEditing();
  const cancelExitRef = useRef<() => void>(noop);

  /** Text that is too long stays in the editor without scrolling the user back to it. */
  const exitEditor = useCallback(() => {
    const { edit } = viewState.getState();
    if (edit?.itemId === itemId && !isTooLong(edit.text)) {
      finishEdit();
    }
  }, [finishEdit, itemId, viewState]);

  useSaveOnExit(saveEdit);
  useEffect(() => exitEditor, [exitEditor]);

  return {
    // Deferred, because focus may be moving to one of the editor's own buttons.
    onBlur: () => {
      cancelExitRef.current = clock.setTimer(exitEditor, 0);
    },
    onFocus: () => cancelExitRef.current(),
  };
};
