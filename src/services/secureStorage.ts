export interface SecureStorage {
  /** Returns the installId, creating it on first use. Rejects if the keychain is unavailable. */
  getInstallId(): Promise<string>;
}
