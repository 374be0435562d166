import { getRecordKey } from '../domain/records';
import { decodeCloudPayload, encodeCloudPayload } from '../domain/sync/cloudPayload';
import { selectWinner } from '../domain/sync/merge';
import type { TaggedRecord } from '../types/records';
import type { CloudKitClient } from './cloudKitClient';
import type { CloudError, CloudRecord, RecordResult } from './cloudKitProtocol';
import type { PushResult } from './syncStore';

const MAX_SAVE_ATTEMPTS = 4;

interface Upload {
  recordName: string;
  outgoing: TaggedRecord;
  nextStep: 'fetch' | 'save' | 'none';
  /** Identifies the server version that `outgoing` won against; null if the server has none. */
  systemFields: string | null;
}

/**
 * Fetches the server's version of each record, merges, and saves onto exactly that version. The
 * device stores no change tags: they are several times the size of the records themselves.
 */
export const pushRecords = async (
  client: CloudKitClient,
  records: TaggedRecord[],
  assertCanUpload?: () => Promise<void>,
): Promise<PushResult> => {
  const result: PushResult = { savedRecords: [], newerRecords: [], failure: null };
  const uploads = records.map((outgoing): Upload => ({
    recordName: getRecordKey(outgoing),
    outgoing,
    nextStep: 'fetch',
    systemFields: null,
  }));
  const uploadsByName = new Map(uploads.map(upload => [upload.recordName, upload]));

  const markSaved = (upload: Upload) => {
    upload.nextStep = 'none';
    result.savedRecords.push(upload.outgoing);
  };

  const markFailed = (upload: Upload, failure: PushResult['failure']) => {
    upload.nextStep = 'none';
    result.failure = result.failure === 'cloudFull' ? 'cloudFull' : failure;
  };

  const scheduleSave = (upload: Upload, systemFields: string | null) => {
    upload.nextStep = 'save';
    upload.systemFields = systemFields;
  };

  const mergeServerRecord = (upload: Upload, { payload, systemFields }: CloudRecord) => {
    const stored = decodeCloudPayload(upload.recordName, payload);
    if (!stored) {
      markFailed(upload, 'recordRejected');
      return;
    }
    const winner = selectWinner(stored.record, upload.outgoing.record);
    if (winner === 'incoming') {
      scheduleSave(upload, systemFields);
    } else if (winner === 'identical') {
      markSaved(upload);
    } else {
      upload.nextStep = 'none';
      result.newerRecords.push(stored);
    }
  };

  const handleError = (upload: Upload, { code, serverRecord }: CloudError) => {
    if (code === 'unknownItem') {
      scheduleSave(upload, null);
    } else if (code === 'serverRecordChanged' && serverRecord?.payload) {
      mergeServerRecord(upload, serverRecord);
    } else if (code === 'serverRecordChanged' || code === 'batchRequestFailed') {
      upload.nextStep = 'fetch';
    } else {
      markFailed(upload, code === 'quotaExceeded' ? 'cloudFull' : 'recordRejected');
    }
  };

  const handleResults = (
    recordResults: RecordResult[],
    handleRecord: (upload: Upload, record: CloudRecord) => void,
  ) => {
    for (const recordResult of recordResults) {
      const upload = uploadsByName.get(recordResult.recordName);
      if (upload && 'error' in recordResult) {
        handleError(upload, recordResult.error);
      } else if (upload && 'record' in recordResult) {
        handleRecord(upload, recordResult.record);
      }
    }
  };

  const getUploads = (step: Upload['nextStep']) =>
    uploads.filter(upload => upload.nextStep === step);

  for (let attempt = 0; attempt < MAX_SAVE_ATTEMPTS; attempt += 1) {
    handleResults(await client.fetchRecords(getUploads('fetch')), mergeServerRecord);
    const cloudRecords = getUploads('save').map(({ recordName, outgoing, systemFields }) => ({
      recordName,
      payload: encodeCloudPayload(outgoing),
      systemFields,
    }));
    handleResults(await client.saveRecords(cloudRecords, assertCanUpload), markSaved);
  }
  for (const upload of [...getUploads('fetch'), ...getUploads('save')]) {
    markFailed(upload, 'recordRejected');
  }
  return result;
};
