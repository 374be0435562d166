import fc from 'fast-check';
import { syncProperty } from '../syncProperty';

test('300 histories of three devices end in a state that the model permits', async () => {
  await fc.assert(syncProperty, { numRuns: 300, seed: 1 });
}, 300_000);
