import { useSyncExternalStore } from 'react';
import { useConnection } from './hooks';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((tick) => tick()), 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Something read off the server's clock each second. All readers tick together, and redraw only when their reading changes. */
export function useClock<T extends string | number | boolean>(
  read: (now: number) => T,
): T {
  const { now } = useConnection();
  return useSyncExternalStore(subscribe, () => read(now()));
}
