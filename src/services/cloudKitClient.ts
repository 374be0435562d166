import { chunk, partition } from 'es-toolkit';
import type { ZodType } from 'zod';
import { SyncError, type SyncErrorCode } from '../domain/sync/SyncError';
import type { Spec } from '../specs/NativeCloudStore';
import type { Clock } from './clock';
import {
  accountReplySchema,
  changesReplySchema,
  emptyReplySchema,
  recordsReplySchema,
  type CloudError,
  type CloudRecord,
  type CloudReply,
  type RecordResult,
} from './cloudKitProtocol';

const PAGE_SIZE = 200;
const MAX_THROTTLE_RETRIES = 3;
const DEFAULT_RETRY_AFTER_SECONDS = 3;

const THROTTLE_CODES = new Set(['requestRateLimited', 'zoneBusy', 'serviceUnavailable']);
const MISSING_ZONE_CODES = new Set(['zoneNotFound', 'userDeletedZone']);

/** Errors that end the run, also when CloudKit reports them for a single record. */
const FATAL_CODES: Record<string, SyncErrorCode> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  changeTokenExpired: 'cursorInvalid',
  zoneNotFound: 'cursorInvalid',
  userDeletedZone: 'cloudDataDeleted',
  serverResponseLost: 'failed',
  accountTemporarilyUnavailable: 'failed',
  // Can be transient, so only the account status may turn sync off.
  notAuthenticated: 'failed',
};

const isThrottle = (error: CloudError): boolean => THROTTLE_CODES.has(error.code);

const isFatal = (error: CloudError): boolean => error.code in FATAL_CODES || isThrottle(error);

const createSyncError = ({ code }: CloudError): SyncError =>
  new SyncError(
    code === 'quotaExceeded' ? 'cloudFull' : (FATAL_CODES[code] ?? 'failed'),
    `CloudKit failed with code "${code}".`,
  );

/** Returns the errors inside a `partialFailure`, or else `error` itself. */
const unpackError = (error: CloudError): CloudError[] =>
  error.partialErrors ? Object.values(error.partialErrors) : [error];

/** An operation on our one zone has at most one partial error. */
const getZoneError = (error: CloudError): CloudError => unpackError(error)[0] ?? error;

const getRecordErrors = (results: RecordResult[]): CloudError[] =>
  results.flatMap(result => ('error' in result ? [result.error] : []));

const assertNoFatalError = (errors: CloudError[]) => {
  const fatalError = errors.find(isFatal);
  if (fatalError) {
    throw createSyncError(fatalError);
  }
};

const unwrapReply = <Value>(reply: CloudReply<Value>): Value => {
  if ('error' in reply) {
    throw createSyncError(getZoneError(reply.error));
  }
  return reply.value;
};

/** Typed calls to the native module. Handles throttling, request limits and a missing zone. */
export const createCloudKitClient = (nativeModule: Spec, clock: Clock) => {
  /** Repeats the request while CloudKit throttles it, waiting as long as CloudKit asks. */
  const sendRequest = async <Value>(
    callModule: () => Promise<string>,
    replySchema: ZodType<CloudReply<Value>>,
    getResults: (value: Value) => RecordResult[] = () => [],
  ): Promise<CloudReply<Value>> => {
    for (let retryCount = 0; ; retryCount += 1) {
      const reply = replySchema.parse(JSON.parse(await callModule()));
      const errors =
        'error' in reply ? unpackError(reply.error) : getRecordErrors(getResults(reply.value));
      const throttle = errors.find(isThrottle);
      if (!throttle || retryCount === MAX_THROTTLE_RETRIES) {
        return reply;
      }
      const delayMs = (throttle.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000;
      await new Promise<void>(resolve => clock.setTimer(resolve, delayMs));
    }
  };

  /** Returns one result for each of `inputs`, halving a batch that CloudKit finds too large. */
  const sendBatch = async <Input extends { recordName: string }>(
    inputs: Input[],
    callModule: (batch: Input[]) => Promise<string>,
  ): Promise<RecordResult[]> => {
    if (inputs.length === 0) {
      return [];
    }
    const reply = await sendRequest(
      () => callModule(inputs),
      recordsReplySchema,
      results => results,
    );
    if ('value' in reply) {
      assertNoFatalError(getRecordErrors(reply.value));
      return reply.value;
    }
    const { error } = reply;
    if (error.code === 'limitExceeded' && inputs.length > 1) {
      const results: RecordResult[] = [];
      for (const half of chunk(inputs, Math.ceil(inputs.length / 2))) {
        results.push(...(await sendBatch(half, callModule)));
      }
      return results;
    }
    assertNoFatalError(unpackError(error));
    // A partial failure has no result for the records that it does not name, so they are resent.
    const defaultError = error.partialErrors ? { code: 'batchRequestFailed' } : error;
    return inputs.map(({ recordName }) => ({
      recordName,
      error: error.partialErrors?.[recordName] ?? defaultError,
    }));
  };

  const fetchRecords = (records: { recordName: string }[]) =>
    sendBatch(records, batch =>
      nativeModule.fetchRecords(JSON.stringify(batch.map(record => record.recordName))),
    );

  const recreateZone = async ({ didResetEncryptedData }: CloudError) => {
    if (didResetEncryptedData) {
      const reply = await sendRequest(() => nativeModule.deleteZone(), emptyReplySchema);
      if ('error' in reply && !MISSING_ZONE_CODES.has(getZoneError(reply.error).code)) {
        throw createSyncError(getZoneError(reply.error));
      }
    }
    unwrapReply(await sendRequest(() => nativeModule.createZone(), emptyReplySchema));
  };

  const fetchChanges = async (changeToken: string | null, canRecreate: boolean) => {
    for (let pageSize = PAGE_SIZE; ; pageSize = Math.ceil(pageSize / 2)) {
      const reply = await sendRequest(
        () => nativeModule.fetchChanges(changeToken, pageSize),
        changesReplySchema,
        page => page.results,
      );
      if ('value' in reply) {
        // The new token skips a failed record for good, so it is fetched again by name first.
        const [failed, fetched] = partition(reply.value.results, result => 'error' in result);
        return { ...reply.value, results: [...fetched, ...(await fetchRecords(failed))] };
      }
      const error = getZoneError(reply.error);
      if (error.code === 'zoneNotFound' || (error.code === 'userDeletedZone' && canRecreate)) {
        await recreateZone(error);
        throw new SyncError('cursorInvalid');
      }
      if (error.code !== 'limitExceeded' || pageSize === 1) {
        throw createSyncError(error);
      }
    }
  };

  return {
    fetchChanges,
    getAccount: async () =>
      unwrapReply(await sendRequest(() => nativeModule.getAccount(), accountReplySchema)),
    fetchRecords,
    saveRecords: (records: CloudRecord[], assertCanUpload?: () => Promise<void>) =>
      sendBatch(records, async batch => {
        await assertCanUpload?.();
        return nativeModule.saveRecords(JSON.stringify(batch));
      }),
  };
};

export type CloudKitClient = ReturnType<typeof createCloudKitClient>;
