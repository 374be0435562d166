import { compactVerify, decodeProtectedHeader } from 'jose';
import { LRUCache } from 'lru-cache';
import type { z } from 'zod';

import { type VerifiedChain, verifyCertificateChain } from './certificateChain';
import { assertReceipt } from './receiptError';

const CLOCK_SKEW_MS = 60_000;
/** Apple signs with few chains, and verifying one costs several milliseconds. */
const CHAIN_CACHE_SIZE = 16;

/** Returns a function that verifies an App Store JWS offline and parses its payload, or throws. */
export const createPayloadVerifier = (rootFingerprint: string) => {
  const chainCache = new LRUCache<string, VerifiedChain>({
    max: CHAIN_CACHE_SIZE,
    memoMethod: chain => verifyCertificateChain(chain.split(','), rootFingerprint),
  });

  return async <Payload extends { signedDate: number }>(
    jws: string,
    schema: z.ZodType<Payload>,
  ): Promise<Payload> => {
    const { x5c = [] } = decodeProtectedHeader(jws);
    const { publicKey, validFrom, validTo } = chainCache.memo(x5c.join(','));
    const { payload: bytes } = await compactVerify(jws, publicKey, { algorithms: ['ES256'] });
    const payload = schema.parse(JSON.parse(Buffer.from(bytes).toString()));
    assertReceipt(
      payload.signedDate >= validFrom - CLOCK_SKEW_MS &&
        payload.signedDate <= validTo + CLOCK_SKEW_MS,
      'chain is not valid at signedDate',
    );
    return payload;
  };
};
