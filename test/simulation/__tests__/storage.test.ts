import fc from 'fast-check';
import { storageProperty } from '../storageProperty';

test('1,000 histories with storage faults lose nothing that was written', async () => {
  await fc.assert(storageProperty, { numRuns: 1_000, seed: 1 });
}, 300_000);
