export interface Prompt {
  system: string;
  user: string;
}

export interface ModelClient {
  /** Returns the text of a complete reply. Rejects with a `ModelError` otherwise. */
  getCompletion(prompt: Prompt, signal: AbortSignal): Promise<string>;
}

export type ModelFailureReason =
  /** The provider was unreachable or answered with an HTTP error, so the call was not billed. */
  'request_failed' | 'aborted' | 'invalid_response' | 'refused' | 'truncated' | 'too_few_items';

/** Has no `cause`, because a provider's error can quote the prompt. */
export class ModelError extends Error {
  readonly reason: ModelFailureReason;
  readonly upstreamStatus: number | undefined;

  constructor(reason: ModelFailureReason, upstreamStatus?: number) {
    super(`Generation failed: ${reason}`);
    this.reason = reason;
    this.upstreamStatus = upstreamStatus;
  }
}
