import type { CloudError } from '../../../src/services/cloudKitProtocol';
import { uuidGenerator } from '../../../src/services/idGenerator';
import { MemoryZone } from './MemoryZone';

const ZONE_ERRORS = {
  notFound: { code: 'zoneNotFound' },
  deletedByUser: { code: 'userDeletedZone' },
  encryptionReset: { code: 'zoneNotFound', didResetEncryptedData: true },
} satisfies Record<string, CloudError>;

/** One user's private database. */
export class MemoryAccount {
  zone: MemoryZone | null = null;
  /** What a request to the zone fails with while there is none. */
  missingZoneError: CloudError = ZONE_ERRORS.notFound;
  isFull = false;

  createZone(): void {
    // After an encryption reset, the zone stays unusable until the app has deleted it.
    if (!this.missingZoneError.didResetEncryptedData) {
      this.zone ??= new MemoryZone(uuidGenerator.createId());
    }
  }

  removeZone(cause: keyof typeof ZONE_ERRORS): void {
    this.zone = null;
    this.missingZoneError = ZONE_ERRORS[cause];
  }
}
