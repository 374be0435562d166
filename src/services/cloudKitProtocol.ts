import { z, type ZodType } from 'zod';

// The JSON that the native module returns. src/specs/NativeCloudStore.ts documents each field.

const cloudRecordSchema = z.object({
  recordName: z.string(),
  payload: z.string().nullable(),
  systemFields: z.string().nullable(),
});

export type CloudRecord = z.infer<typeof cloudRecordSchema>;

export interface CloudError {
  code: string;
  retryAfterSeconds?: number;
  didResetEncryptedData?: boolean;
  serverRecord?: CloudRecord;
  partialErrors?: Record<string, CloudError>;
}

const cloudErrorSchema: ZodType<CloudError> = z.object({
  code: z.string(),
  retryAfterSeconds: z.number().optional(),
  didResetEncryptedData: z.boolean().optional(),
  serverRecord: cloudRecordSchema.optional(),
  partialErrors: z.lazy(() => z.record(z.string(), cloudErrorSchema)).optional(),
});

export type CloudReply<Value> = { error: CloudError } | { value: Value };

const createReplySchema = <Value>(valueSchema: ZodType<Value>): ZodType<CloudReply<Value>> =>
  z.union([z.object({ error: cloudErrorSchema }), z.object({ value: valueSchema })]);

const recordResultSchema = z.union([
  z.object({ recordName: z.string(), record: cloudRecordSchema }),
  z.object({ recordName: z.string(), error: cloudErrorSchema }),
]);

export type RecordResult = z.infer<typeof recordResultSchema>;

export const emptyReplySchema = createReplySchema(z.null());

export const accountReplySchema = createReplySchema(
  z.object({ status: z.string(), userRecordName: z.string().nullable() }),
);

export const recordsReplySchema = createReplySchema(z.array(recordResultSchema));

export const changesReplySchema = createReplySchema(
  z.object({
    results: z.array(recordResultSchema),
    deletedRecordNames: z.array(z.string()),
    changeToken: z.string(),
    moreComing: z.boolean(),
  }),
);
