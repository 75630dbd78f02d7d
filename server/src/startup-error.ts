/** A problem that the operator can fix, shown as one line with no stack. */
export class StartupError extends Error {}
