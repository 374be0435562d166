import 'react-native-get-random-values';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import uuid from 'react-native-uuid';

declare const crypto: { getRandomValues(array: Uint8Array): Uint8Array };

export interface SecureStorage {
  /** Returns the installId, creating it on first use. Rejects if the keychain is unavailable. */
  getInstallId(): Promise<string>;
}

const KEYCHAIN_ITEM_NAME = 'installId';
const UUID_BYTE_COUNT = 16;

// Without `random`, react-native-uuid uses Math.random.
const createSecureUuid = () =>
  uuid.v4({ random: Array.from(crypto.getRandomValues(new Uint8Array(UUID_BYTE_COUNT))) });

async function readOrCreateInstallId(): Promise<string> {
  // Resolves to false only if the item is absent. A failed read rejects, so nothing is overwritten.
  const credentials = await getGenericPassword({ service: KEYCHAIN_ITEM_NAME });
  if (credentials) {
    return credentials.password;
  }

  const installId = createSecureUuid();
  const result = await setGenericPassword(KEYCHAIN_ITEM_NAME, installId, {
    service: KEYCHAIN_ITEM_NAME,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error('The keychain did not store the installId.');
  }
  return installId;
}

export function createSecureStorage(): SecureStorage {
  // Shared by concurrent callers, and cleared on failure so that the next call retries.
  let installIdPromise: Promise<string> | null = null;

  return {
    getInstallId: () => {
      installIdPromise ??= readOrCreateInstallId().catch((error: unknown) => {
        installIdPromise = null;
        throw error;
      });
      return installIdPromise;
    },
  };
}
