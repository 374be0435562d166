import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import fc from 'fast-check';
import { z } from 'zod';

// Imported statically, a CommonJS module has its whole source in each stack frame under tsx.
const { syncProperty }: typeof import('./syncProperty') = createRequire(import.meta.url)(
  './syncProperty',
);

const { values } = parseArgs({ options: { runs: { type: 'string' }, seed: { type: 'string' } } });
const options = z
  .object({
    runs: z.coerce.number().int().positive().default(10_000),
    seed: z.coerce
      .number()
      .int()
      .default(Date.now() % 2 ** 31),
  })
  .safeParse(values);
if (!options.success) {
  console.error(z.prettifyError(options.error));
  process.exit(2);
}

const { runs, seed } = options.data;
console.log(`Simulating ${runs} sync histories with --seed ${seed}`);
await fc.assert(syncProperty, { numRuns: runs, seed });
console.log(`No invariant was violated (${Math.round(process.uptime())} s).`);
