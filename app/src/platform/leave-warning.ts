/** A phone app gets no say in being closed. */
export function useLeaveWarning(_unsaved: boolean): void {}
