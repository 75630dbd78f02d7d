export const REQUEST_TIMEOUT_MS = 10_000;
