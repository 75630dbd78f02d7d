/** Repeatable chance: the minimal standard generator of Park and Miller. */
export function dice(seed: number) {
  let state = (seed * 7919) % 2147483647 || 1;
  const below = (limit: number) =>
    (state = (state * 48271) % 2147483647) % limit;
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <T>(list: readonly T[]) => list[below(list.length)] as T,
  };
}
