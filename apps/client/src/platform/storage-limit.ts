/** A sentence about how long unsent work is safe, where the device may erase it unasked. A phone app's is never erased. */
export const storageLimit: string | null = null;
