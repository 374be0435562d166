import { aiRequestSchema, type ErrorResponse } from '../../../contract/ai';
import type { FreeLimit } from '../../types/billing';

export interface GenerationInput {
  title: string;
  description: string;
  /** The list to suggest more items for. Absent when generating a new list. */
  listId?: string;
}

export interface Generation {
  items: string[];
  /** Set if the server refused the subscriber's receipt and charged the free quota instead. */
  warning: 'receiptRefused' | null;
}

export type GenerationError = 'offline' | 'requestFailed' | 'dailyLimit' | 'receiptRefused';

export type GenerationResult =
  | { status: 'generated'; generation: Generation }
  | { status: 'blocked'; limit: FreeLimit | 'ai' }
  | { status: 'failed'; error: GenerationError };

const inputSchema = aiRequestSchema.pick({ title: true, description: true });

export const isValidInput = (input: GenerationInput): boolean =>
  inputSchema.safeParse(input).success;

/** A subscriber whose receipt was refused is never sent to the Paywall. */
export const classifyErrorResponse = ({
  code,
  receiptRefused,
}: ErrorResponse): GenerationResult => {
  if (receiptRefused) {
    return { status: 'failed', error: 'receiptRefused' };
  }
  if (code === 'quota') {
    return { status: 'blocked', limit: 'ai' };
  }
  return { status: 'failed', error: code === 'daily' ? 'dailyLimit' : 'requestFailed' };
};
