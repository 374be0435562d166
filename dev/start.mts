/** Starts the development API and the browser preview. `--optimized` serves a production build. */
import { parseArgs } from 'node:util';
import { build, createServer, preview } from 'vite';
import { createViteConfig } from './preview/viteConfig.mts';
import { startDevApi } from './server/startDevApi.mts';

const DEFAULT_PORT = 5173;

const { values: flags } = parseArgs({
  options: { optimized: { type: 'boolean', default: false } },
});
const port = Number(process.env.PORT ?? DEFAULT_PORT);

try {
  const api = await startDevApi({ port: port + 1, env: process.env });
  const config = createViteConfig({ port, apiOrigin: api.url, isOptimized: flags.optimized });
  if (flags.optimized) {
    await build(config);
    await preview(config);
  } else {
    const server = await createServer(config);
    await server.listen();
  }
  console.log(
    [
      `Listwren: http://127.0.0.1:${port}`,
      `API: ${api.url}`,
      ...api.summaryLines,
      'App Store, iCloud, keychain and share sheet: stand-ins',
    ].join('\n'),
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
