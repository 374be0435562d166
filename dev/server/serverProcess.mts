import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import type { Environment } from '../../server/src/settings';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../../server', import.meta.url));

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Lines written to stdout and stderr so far. */
  outputLines: string[];
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the built production entry on an OS-assigned port, with `env` as its whole environment. */
export const startServerProcess = async (
  env: Environment,
  directory = SERVER_DIRECTORY,
): Promise<ServerProcess> => {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: directory,
    env: { PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  const outputLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        outputLines.push(line);
        const origin = /Server listening at (http:[^"]+)/.exec(line)?.[1];
        if (origin) {
          resolve(origin);
        }
      });
    }
    child.on('close', code => reject(new Error(`Exit code ${code}: ${outputLines.join('\n')}`)));
  });

  return {
    url,
    pid: child.pid,
    outputLines,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
};
