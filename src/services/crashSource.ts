import type { Clock } from './clock';

export interface CrashSource {
  /**
   * Reports uncaught JavaScript errors. On a fatal error, the platform's handler runs after the
   * listener's promise settles or a short timeout elapses. Returns an unsubscribe function.
   */
  subscribe(listener: (error: unknown, isFatal: boolean) => Promise<void>): () => void;
}

const FATAL_REPORT_TIMEOUT_MS = 2000;

export const createCrashSource = (clock: Clock): CrashSource => ({
  subscribe: listener => {
    const platformHandler = ErrorUtils.getGlobalHandler();

    async function notifyListener(error: unknown, isFatal: boolean) {
      try {
        await listener(error, isFatal);
      } catch {
        // A listener failure must not mask the original error.
      }
    }

    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      const notification = notifyListener(error, isFatal);
      if (!isFatal) {
        platformHandler(error, false);
        return;
      }
      // The platform handler terminates the process, which would abort the report's request.
      const timeout = new Promise<void>(resolve =>
        clock.setTimer(resolve, FATAL_REPORT_TIMEOUT_MS),
      );
      void Promise.race([notification, timeout]).then(() => platformHandler(error, true));
    });

    return () => ErrorUtils.setGlobalHandler(platformHandler);
  },
});
