import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * One custom zone in the user's private CloudKit database.
 *
 * Every method resolves with JSON: `{ value }` on success, `{ error: CloudError }` on failure.
 *
 * CloudRecord: `{ recordName, payload, systemFields }`. `payload` is the encrypted string field, or
 * null if the record has none. `systemFields` is the opaque record metadata, change tag included.
 *
 * CloudError: `{ code, retryAfterSeconds?, didResetEncryptedData?, serverRecord?, partialErrors? }`.
 * `code` is a `CKError.Code` case name or "unknown". `partialErrors` maps a record or zone name to
 * its CloudError.
 *
 * RecordResult: `{ recordName, record: CloudRecord }` or `{ recordName, error: CloudError }`.
 */
export interface Spec extends TurboModule {
  /** Value: `{ status, userRecordName }`. `status` is a `CKAccountStatus` case name; `userRecordName` is null unless it is "available". */
  getAccount(): Promise<string>;
  /** Value: null. Succeeds if the zone already exists. */
  createZone(): Promise<string>;
  /** Value: null. */
  deleteZone(): Promise<string>;
  /** Value: `{ results: RecordResult[], deletedRecordNames, changeToken, moreComing }`. */
  fetchChanges(changeToken: string | null, resultsLimit: number): Promise<string>;
  /** `recordNamesJson`: `string[]`. Value: `RecordResult[]`; an absent record is `unknownItem`. */
  fetchRecords(recordNamesJson: string): Promise<string>;
  /**
   * Saves non-atomically, each record only if the server still has the version in `systemFields`
   * (null for a new record). `recordsJson`: `CloudRecord[]`. Value: `RecordResult[]`.
   */
  saveRecords(recordsJson: string): Promise<string>;
}

export default TurboModuleRegistry.get<Spec>('NativeCloudStore');
