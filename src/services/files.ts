export interface OutputFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Rejects if it is unreadable or not valid UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Writes `files` and opens the share sheet. Rejects, sharing nothing, if a write fails. */
  shareFiles(files: OutputFile[]): Promise<'shared' | 'cancelled' | 'insufficientSpace'>;
  /** Opens the system file picker. Resolves to an empty array if the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}
