import type { TaggedRecord } from '../../types/records';
import { decodeEnvelope, encodeEnvelope } from '../envelope';
import { getRecordKey } from '../records';
import { taggedRecordSchema } from '../recordSchemas';

export const encodeCloudPayload = ({ kind, record }: TaggedRecord): string =>
  encodeEnvelope(JSON.stringify({ kind, record }));

/** Returns null if `payload` is absent, corrupt, in a newer format, or of another record. */
export const decodeCloudPayload = (
  recordName: string,
  payload: string | null,
): TaggedRecord | null => {
  const decoded = decodeEnvelope(payload ?? '', taggedRecordSchema);
  return !decoded.error && getRecordKey(decoded.data) === recordName ? decoded.data : null;
};
