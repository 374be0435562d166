import { attempt } from 'es-toolkit';
import { z, type ZodType } from 'zod';

/** Version of the device's pages and documents, and of iCloud payloads. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

export type UnreadableReason = 'corrupt' | 'newerVersion';

export type DecodeResult<Data> = { error: UnreadableReason } | { error: null; data: Data };

/** Wraps already serialised JSON in the versioned envelope. */
export const encodeEnvelope = (dataJson: string): string =>
  `{"version":${FORMAT_VERSION},"data":${dataJson}}`;

export const decodeEnvelope = <Data>(json: string, schema: ZodType<Data>): DecodeResult<Data> => {
  const [, parsedJson] = attempt((): unknown => JSON.parse(json));
  const envelope = envelopeSchema.safeParse(parsedJson);
  if (!envelope.success) {
    return { error: 'corrupt' };
  }
  if (envelope.data.version > FORMAT_VERSION) {
    return { error: 'newerVersion' };
  }
  const content = schema.safeParse(envelope.data.data);
  return content.success ? { error: null, data: content.data } : { error: 'corrupt' };
};
