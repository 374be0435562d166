import { useEffect } from 'react';
import { useServices } from './useServices';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export const useAnnouncement = (message: string | null | undefined): void => {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      screenReader.announceMessage(message);
    }
  }, [message, screenReader]);
};
