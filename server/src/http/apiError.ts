import type { ErrorResponse } from '../../../contract/ai';

/** An expected failure, sent to the client as `body` with the status of its code. */
export class ApiError extends Error {
  readonly body: ErrorResponse;

  constructor(body: ErrorResponse) {
    super(body.code);
    this.body = body;
  }
}
