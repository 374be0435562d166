import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../useServices';

/** Calls `saveInput` on going to the background, on leaving the screen and on unmounting. */
export const useSaveOnExit = (saveInput: () => void): void => {
  const { lifecycle } = useServices();
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribe(isForeground => {
        if (!isForeground) {
          saveInput();
        }
      });
      return () => {
        unsubscribe();
        saveInput();
      };
    }, [lifecycle, saveInput]),
  );
};
