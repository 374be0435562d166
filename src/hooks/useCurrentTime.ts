import { useEffect, useState } from 'react';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 15_000;

/** Returns the time in epoch milliseconds, refreshed periodically while the caller is mounted. */
export const useCurrentTime = (): number => {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(
    () => clock.setTimer(() => setTime(clock.getTime()), REFRESH_INTERVAL_MS),
    [clock, time],
  );
  return time;
};
