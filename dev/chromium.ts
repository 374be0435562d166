import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns CHROMIUM_PATH, or else the Chromium on PATH. */
export const findChromium = (): string => {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium not found: put `chromium` on PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
};
