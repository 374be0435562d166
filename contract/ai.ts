import { z } from 'zod';

import { MAX_LENGTH } from './limits';
import { isWithinLength } from './text';

export const AI_CHECKLIST_PATH = '/ai/checklist';
export const AI_QUOTA_PATH = '/ai/quota';

/** The app aborts a generation after this time. The server's own timeout is shorter. */
export const AI_TIMEOUT_MS = 20_000;

export const AI_LIMITS = {
  minItems: 3,
  maxItems: 40,
  maxExistingItems: 200,
  /** In UTF-16 code units. Applies to `receipt` and to `renewalInfo`. */
  maxReceiptLength: 16_384,
} as const;

const createTextSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .refine(text => isWithinLength(text, maxLength), `Too long: maximum ${maxLength} graphemes`)
    .describe(`At most ${maxLength} graphemes.`);

const signedPayloadSchema = z.string().max(AI_LIMITS.maxReceiptLength).nullable();

export const aiRequestSchema = z.object({
  installId: z.guid(),
  /** The client's claim. It grants nothing; it only makes the server report `receiptRefused`. */
  isPro: z.boolean(),
  /** Signed App Store transaction (JWS). */
  receipt: signedPayloadSchema,
  title: createTextSchema(MAX_LENGTH.title).min(1),
  description: createTextSchema(MAX_LENGTH.description),
  /** A BCP 47 tag (`en-US`) or an ICU locale id (`en_US@rg=gbzzzz`). */
  locale: z.string().regex(/^[A-Za-z][\w@=;#-]{0,99}$/, 'Invalid locale identifier'),
  /** Signed renewal info (JWS), which proves a billing grace period. */
  renewalInfo: signedPayloadSchema.optional(),
  /** Reuse it to retry after a lost response, so that the retry is not charged again. */
  requestId: z.guid().optional(),
  /** Items already in the list. The response contains none of them. */
  existingItems: z
    .array(createTextSchema(MAX_LENGTH.itemText))
    .max(AI_LIMITS.maxExistingItems)
    .optional(),
});

export const aiQuotaRequestSchema = aiRequestSchema.pick({ installId: true });

/** State of an installId's free monthly quota. */
export const aiQuotaResponseSchema = z.object({
  remaining: z.int().nonnegative(),
  resetsAt: z.iso.datetime(),
});

/** `remaining` and `resetsAt` are present only if the free monthly quota was charged. */
export const aiResponseSchema = z.object({
  items: z
    .array(createTextSchema(MAX_LENGTH.itemText))
    .min(AI_LIMITS.minItems)
    .max(AI_LIMITS.maxItems),
  ...aiQuotaResponseSchema.partial().shape,
  /** The request claimed Pro, but its receipt was refused, so it was handled as free. */
  receiptRefused: z.boolean().optional(),
});

/** HTTP status of each error code. */
export const ERROR_STATUS = {
  /** The free monthly quota is used up. */
  quota: 429,
  /** The Pro daily limit is reached. */
  daily: 429,
  /** Too many requests from this network address. */
  rate_limited: 429,
  /** The server's daily budget for unpaid generations is used up. */
  budget_exhausted: 503,
  model_failed: 502,
  model_timeout: 504,
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  internal: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/**
 * Body of every error response. Only `code: 'quota'` without `receiptRefused` may open the Paywall.
 * With `receiptRefused`, the app reports the refusal and offers Restore purchases.
 */
export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** For developers; not shown to users. */
  message: z.string().optional(),
  /** When the limit resets. Present with `quota` and `daily`. */
  resetsAt: z.iso.datetime().optional(),
  /** The request claimed Pro, its receipt was refused, and a free-tier limit then applied. */
  receiptRefused: z.boolean().optional(),
});

export type AiRequest = z.infer<typeof aiRequestSchema>;
export type AiResponse = z.infer<typeof aiResponseSchema>;
export type AiQuotaResponse = z.infer<typeof aiQuotaResponseSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
