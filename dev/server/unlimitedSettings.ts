const UNREACHABLE_LIMIT = String(1_000_000_000);

/** Server settings under which many requests from one address trip no abuse limit. */
export const UNLIMITED_SETTINGS = {
  GENERATION_RATE_LIMIT: UNREACHABLE_LIMIT,
  REQUEST_RATE_LIMIT: UNREACHABLE_LIMIT,
  UNPAID_DAILY_BUDGET: UNREACHABLE_LIMIT,
};
