export interface Connectivity {
  /** False only when the device is known to have no connection. */
  isOnline(): boolean;
  /** Reports each change of `isOnline()`. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
