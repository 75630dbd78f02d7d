/** A phone app is already on the device. */
export function keepOfflineCopy(): void {}
