/** Where the device keeps something. A stored name must never change. */
export const storageKey = (name: string): string => `tableside.${name}`;
