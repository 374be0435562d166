import closeWithGrace from 'close-with-grace';

import { AI_TIMEOUT_MS } from '../../contract/ai';
import { systemClock } from './clock';
import { createModelClient } from './generation/createModelClient';
import { createAppStoreVerifier } from './receipts/appStoreVerifier';
import { APPLE_ROOT_FINGERPRINT } from './receipts/certificateChain';
import { runCommand } from './runCommand';
import { modelSettingsSchema, parseSettings, serverSettingsSchema } from './settings';
import { startServer } from './startServer';

await runCommand(async () => {
  const settings = parseSettings(
    serverSettingsSchema.extend(modelSettingsSchema.shape),
    process.env,
  );
  const server = await startServer(settings, {
    clock: systemClock,
    modelClient: createModelClient(settings),
    receiptVerifier: createAppStoreVerifier({
      bundleId: settings.APP_BUNDLE_ID,
      rootFingerprint: APPLE_ROOT_FINGERPRINT,
      clock: systemClock,
    }),
  });

  closeWithGrace({ delay: AI_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await server.close();
  });
});
