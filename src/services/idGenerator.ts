import uuid from 'react-native-uuid';

export interface IdGenerator {
  /** Returns a UUID for a record. Not cryptographically random. */
  createId(): string;
}

export const uuidGenerator: IdGenerator = { createId: () => uuid.v4() };
