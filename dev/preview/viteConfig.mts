import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin } from 'vite';
import { createCloudRelayPlugin } from './cloudRelay.mts';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;
const API_PATHS = ['/ai', '/events', '/dev/ai'];

/** Compiles worklets as Metro's Babel configuration does. Without it, gestures fail silently. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /node_modules\/(?!react-native-)/ },
      code: /worklet|react-native-reanimated|react-native-gesture-handler/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
});

interface PreviewOptions {
  port: number;
  apiOrigin: string;
  isOptimized: boolean;
}

export const createViteConfig = ({
  port,
  apiOrigin,
  isOptimized,
}: PreviewOptions): InlineConfig => {
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: Object.fromEntries(API_PATHS.map(path => [path, apiOrigin])),
  };
  // One directory for each port, so that several previews can run side by side.
  const cacheDirectory = fileURLToPath(
    new URL(`../../node_modules/.cache/preview-${port}`, import.meta.url),
  );

  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: cacheDirectory,
    logLevel: 'warn',
    plugins: [createWorkletsPlugin(), react(), createCloudRelayPlugin()],
    define: { global: 'globalThis', __DEV__: String(!isOptimized) },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: `${cacheDirectory}/build`,
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { pluginTimings: false } },
    },
    server: serverOptions,
    preview: serverOptions,
  };
};
