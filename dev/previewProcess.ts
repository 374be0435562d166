import { spawn } from 'node:child_process';
import { once } from 'node:events';

interface PreviewProcessOptions {
  port: number;
  isOptimized: boolean;
  /** Omit it to start the fake server. */
  databaseUrl?: string;
}

/** Runs dev/start.mts with the stand-in model in a child process, and waits until it serves. */
export const startPreviewProcess = async ({
  port,
  isOptimized,
  databaseUrl,
}: PreviewProcessOptions) => {
  const inheritedVariables = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('MODEL_'),
  );
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/start.mts', ...(isOptimized ? ['--optimized'] : [])],
    {
      env: {
        ...Object.fromEntries(inheritedVariables),
        PORT: String(port),
        DATABASE_URL: databaseUrl,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const childExit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;

  const startupOutput = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk: Buffer) => chunk.includes(url) && resolve(String(chunk)));
    child.on('exit', exitCode =>
      reject(new Error(`Preview on port ${port} exited with code ${exitCode}.`)),
    );
  });

  const stopProcess = async () => {
    child.kill();
    await childExit;
  };
  return { url, startupOutput, stopProcess };
};
