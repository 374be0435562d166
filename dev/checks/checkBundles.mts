// Builds the phone bundles. A Metro or hermesc failure ends the process with that tool's output.
import { execFileSync } from 'node:child_process';
import { join, relative } from 'node:path';
import { runChecks } from './runChecks.mts';
import { createOutputDirectory, readText, runReactNative } from './workspace.mts';

type Platform = 'ios' | 'android';

const HERMESC_PLATFORM = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_PLATFORM}/hermesc`;

/** Bundles and compiles `entryFile`. Returns the bundle's sources that are in dev/ or test/. */
function findDevSources(platform: Platform, entryFile: string) {
  const bundlePath = join(createOutputDirectory(), 'bundle.js');
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // As in the Xcode and Gradle builds, which leave minification to hermesc.
    minify: 'false',
    'entry-file': entryFile,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);

  const { sources }: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
  return sources.map(path => relative('.', path)).filter(path => /^(dev|test)\//.test(path));
}

const checkReleaseBundle = (platform: Platform) =>
  findDevSources(platform, 'index.js').map(path => `the bundle contains ${path}`);

// Also a positive control for the detection that the release checks rely on.
const checkSimulatorBundle = () =>
  findDevSources('ios', 'dev/simulator/index.js').length > 0
    ? []
    : ['no source from dev/ was detected'];

runChecks({
  'iOS release bundle': () => checkReleaseBundle('ios'),
  'Android release bundle': () => checkReleaseBundle('android'),
  'Simulator bundle': checkSimulatorBundle,
});
