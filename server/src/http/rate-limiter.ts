import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '@tableside/core/durations';
import { tooOften } from './api-error';

export interface RateLimiter {
  /** Refuses with 429 once the key has used up its minute. */
  check: (key: string) => void;
  /** Checks, then uses up one. */
  take: (key: string) => void;
}

/** The caller decides what uses up the limit: only failures, say, or only new orders. */
export function perMinuteLimiter(
  limit: number,
  message: string,
  clock: () => number,
): RateLimiter {
  const windows = new LRUCache<string, { used: number; endsAt: number }>({
    max: 20_000,
  });
  function current(key: string) {
    const window = windows.get(key);
    return window && window.endsAt > clock()
      ? window
      : { used: 0, endsAt: clock() + MINUTE_MS };
  }
  function check(key: string): void {
    const { used, endsAt } = current(key);
    if (used >= limit) throw tooOften(message, endsAt - clock());
  }
  return {
    check,
    take(key) {
      check(key);
      const { used, endsAt } = current(key);
      windows.set(key, { used: used + 1, endsAt });
    },
  };
}
