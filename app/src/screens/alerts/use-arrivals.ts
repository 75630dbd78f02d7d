import { useEffect, useEffectEvent, useRef } from 'react';

/** Reports what joins a list, whether by a live frame or by catching up. What was there at first is not news. */
export function useArrivals<T>(
  list: readonly T[] | undefined,
  keyOf: (entry: T) => string,
  onArrival: (entries: [T, ...T[]]) => void,
): void {
  const known = useRef<Set<string>>(undefined);
  const compare = useEffectEvent((latest: readonly T[]) => {
    const before = known.current;
    known.current = new Set(latest.map(keyOf));
    if (!before) return;
    const [first, ...rest] = latest.filter((one) => !before.has(keyOf(one)));
    if (first) onArrival([first, ...rest]);
  });
  useEffect(() => list && compare(list), [list]);
}
