import { ApiError } from './apiError';

const MAX_DEPTH = 8;
const MAX_VALUE_COUNT = 6000;

/** Rejects a parsed body that no schema accepts, before validation reports on each of its values. */
export const checkBodyComplexity = (body: unknown): void => {
  let valueCount = 0;
  const visitValue = (value: unknown, depth: number): void => {
    valueCount += 1;
    if (depth > MAX_DEPTH) {
      const message = `body is nested deeper than ${MAX_DEPTH} levels`;
      throw new ApiError({ code: 'invalid_request', message });
    }
    if (valueCount > MAX_VALUE_COUNT) {
      const message = `body has more than ${MAX_VALUE_COUNT} values`;
      throw new ApiError({ code: 'payload_too_large', message });
    }
    if (typeof value === 'object' && value !== null) {
      Object.values(value).forEach(child => visitValue(child, depth + 1));
    }
  };
  visitValue(body, 0);
};
