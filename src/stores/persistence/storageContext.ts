import type { UnreadableReason } from '../../domain/envelope';
import type { WriteQueue } from './writeQueue';

/** What documents and paged collections need from the persistence layer. */
export interface StorageContext extends Pick<WriteQueue, 'scheduleWrite'> {
  /** Returns a key that was never used, so writing it cannot overwrite data that was not read. */
  createKey(keyPrefix: string): string;
  reportUnreadable(key: string, reason: UnreadableReason): void;
}
