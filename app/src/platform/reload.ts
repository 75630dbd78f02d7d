/** A phone app carries all of its code, so there is nothing to fetch again. */
export async function reloadApp(): Promise<void> {}
