export interface CrashSource {
  /**
   * Reports uncaught JavaScript errors. On a fatal error, the platform's handler runs after the
   * listener's promise settles or a short timeout elapses. Returns an unsubscribe function.
   */
  subscribe(listener: (error: unknown, isFatal: boolean) => Promise<void>): () => void;
}
