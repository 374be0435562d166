import type { CloudRecord, CloudReply, RecordResult } from '../../../src/services/cloudKitProtocol';

interface StoredVersion {
  /** Null once the record is deleted. */
  record: CloudRecord | null;
  /** Position of the record's latest change in `changeLog`. */
  logIndex: number;
}

/** A CloudKit custom zone: records with change tags, and a change feed. */
export class MemoryZone {
  private readonly versionsByName = new Map<string, StoredVersion>();
  private readonly changeLog: string[] = [];
  private tokenGeneration = 0;

  /** Tokens and change tags contain `zoneId`, so those of an earlier zone never apply. */
  constructor(private readonly zoneId: string) {}

  getRecords(): CloudRecord[] {
    return [...this.versionsByName.values()].flatMap(({ record }) => record ?? []);
  }

  /** Stores `payload` unconditionally. */
  writeRecord(recordName: string, payload: string | null): CloudRecord {
    const record = { recordName, payload, systemFields: `${this.zoneId}#${this.changeLog.length}` };
    this.logChange(recordName, record);
    return record;
  }

  deleteRecord(recordName: string): void {
    this.logChange(recordName, null);
  }

  expireTokens(): void {
    this.tokenGeneration += 1;
  }

  fetchRecord(recordName: string): RecordResult {
    const record = this.versionsByName.get(recordName)?.record;
    return record ? { recordName, record } : { recordName, error: { code: 'unknownItem' } };
  }

  /** Saves under the `ifServerRecordUnchanged` policy. A full account refuses any growth. */
  saveRecord({ recordName, payload, systemFields }: CloudRecord, isFull: boolean): RecordResult {
    const serverRecord = this.versionsByName.get(recordName)?.record;
    if (!serverRecord && systemFields !== null) {
      return { recordName, error: { code: 'unknownItem' } };
    }
    if (serverRecord && serverRecord.systemFields !== systemFields) {
      return { recordName, error: { code: 'serverRecordChanged', serverRecord } };
    }
    if (isFull && (payload?.length ?? 0) > (serverRecord?.payload?.length ?? 0)) {
      return { recordName, error: { code: 'quotaExceeded' } };
    }
    return { recordName, record: this.writeRecord(recordName, payload) };
  }

  /** Like CloudKit, reports only the latest version of each record, the caller's own included. */
  fetchChanges(changeToken: string | null, pageSize: number): CloudReply<object> {
    const tokenPrefix = `${this.zoneId}/${this.tokenGeneration}/`;
    if (changeToken !== null && !changeToken.startsWith(tokenPrefix)) {
      return { error: { code: 'changeTokenExpired' } };
    }
    const results: RecordResult[] = [];
    const deletedRecordNames: string[] = [];
    let logIndex = Number(changeToken?.slice(tokenPrefix.length) ?? 0);
    const hasRoom = () => results.length + deletedRecordNames.length < pageSize;
    for (; logIndex < this.changeLog.length && hasRoom(); logIndex += 1) {
      const recordName = this.changeLog[logIndex] ?? '';
      const version = this.versionsByName.get(recordName);
      if (version?.logIndex !== logIndex) {
        continue;
      }
      if (version.record) {
        results.push({ recordName, record: version.record });
      } else {
        deletedRecordNames.push(recordName);
      }
    }
    const moreComing = logIndex < this.changeLog.length;
    return {
      value: { results, deletedRecordNames, changeToken: tokenPrefix + logIndex, moreComing },
    };
  }

  private logChange(recordName: string, record: CloudRecord | null): void {
    this.versionsByName.set(recordName, { record, logIndex: this.changeLog.length });
    this.changeLog.push(recordName);
  }
}
