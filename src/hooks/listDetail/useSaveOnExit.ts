import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Calls `saveInput` when the app goes to the background and when the component unmounts. */
export const useSaveOnExit = (saveInput: () => void): void => {
  const { lifecycle } = useServices();
  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(isForeground => {
      if (!isForeground) {
        saveInput();
      }
    });
    return () => {
      unsubscribe();
      saveInput();
    };
  }, [lifecycle, saveInput]);
};
