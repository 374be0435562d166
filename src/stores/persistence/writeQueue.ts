import { noop } from 'es-toolkit';
import type { Clock } from '../../services/clock';
import type { KeyValueStorage } from '../../services/storage';

/** Longer than one frame, so that serialisation never delays the frame that shows the change. */
const WRITE_DELAY_MS = 20;
const RETRY_DELAY_MS = 2_000;

export interface WriteBatch {
  values: Map<string, string>;
  /** Keys whose value is now empty. Removing them only frees space, so it need not be atomic. */
  obsoleteKeys: string[];
}

/** Adds the current value of everything that changed since its last call to `batch`. */
export type Serializer = (batch: WriteBatch) => void;

export interface WriteQueue {
  /** Everything scheduled in one synchronous run of code is stored in one transaction. */
  scheduleWrite(serializer: Serializer): void;
  /** Resolves to true once everything scheduled so far is stored, or to false if that fails. */
  flushWrites(): Promise<boolean>;
  /** Timers do not fire reliably in the background, so writes there start without a delay. */
  setForeground(isForeground: boolean): void;
}

export const createWriteQueue = (
  storage: KeyValueStorage,
  clock: Clock,
  onWriteEnded: (didSucceed: boolean) => void,
): WriteQueue => {
  const serializers = new Set<Serializer>();
  // A failed batch stays here and later changes are added to it, so no write overtakes another.
  const batch: WriteBatch = { values: new Map(), obsoleteKeys: [] };
  let lastWrite = Promise.resolve(true);
  let cancelTimer: (() => void) | null = null;
  let isInForeground = true;

  const startTimer = (delayMs: number) => {
    cancelTimer ??= clock.setTimer(flushWrites, delayMs);
  };

  const writeBatch = async (): Promise<boolean> => {
    serializers.forEach(serialize => serialize(batch));
    serializers.clear();
    if (batch.values.size === 0) {
      return true;
    }
    try {
      await storage.setMany(Object.fromEntries(batch.values));
    } catch {
      startTimer(RETRY_DELAY_MS);
      onWriteEnded(false);
      return false;
    }
    batch.values.clear();
    onWriteEnded(true);
    if (batch.obsoleteKeys.length > 0) {
      await storage.removeMany(batch.obsoleteKeys.splice(0)).catch(noop);
    }
    return true;
  };

  const flushWrites = (): Promise<boolean> => {
    cancelTimer?.();
    cancelTimer = null;
    lastWrite = lastWrite.then(writeBatch, writeBatch);
    return lastWrite;
  };

  return {
    flushWrites,
    scheduleWrite: serializer => {
      serializers.add(serializer);
      if (isInForeground) {
        startTimer(WRITE_DELAY_MS);
      } else {
        void flushWrites();
      }
    },
    setForeground: isForeground => {
      isInForeground = isForeground;
      void flushWrites();
    },
  };
};
