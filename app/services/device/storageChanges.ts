/** For browsers only. A tab does not hear what it posts itself. */
export const storageChanges = new BroadcastChannel('storage');
