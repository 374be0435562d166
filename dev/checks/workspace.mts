import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

// Relative paths resolve against the repository root, where npm runs its scripts.

export const readText = (path: string) => readFileSync(path, 'utf8');

/** Returns the paths of the files under `directory` that have one of `extensions`. */
export const listFiles = (directory: string, ...extensions: string[]) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => extensions.includes(extname(path)))
    .map(path => join(directory, path));

/** Creates a directory that is removed when the process exits. */
export function createOutputDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'listwren-check-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs a React Native CLI command. Throws, with the command's stderr, if it fails. */
export function runReactNative(command: string, options: Record<string, string>) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync('node_modules/.bin/react-native', [command, ...flags], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
