/** Has Back close a dialog. Gives the `onRequestClose` for its `Modal`, which on a phone is all that it takes. */
export function useBackToClose(close: () => void): (() => void) | undefined {
  return close;
}
