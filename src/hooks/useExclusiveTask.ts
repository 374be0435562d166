import { useEffect, useRef, useState } from 'react';

/**
 * Runs one asynchronous task at a time. A call made while a task runs is ignored, so a double tap
 * starts one. The task's signal aborts when the calling component unmounts.
 */
export const useExclusiveTask = () => {
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask = async (task: (signal: AbortSignal) => Promise<void>) => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    setIsRunning(true);
    try {
      await task(controllerRef.current.signal);
    } finally {
      controllerRef.current = null;
      setIsRunning(false);
    }
  };

  return { isRunning, runTask };
};
