const wipeListeners = new Set<() => void>();

/** Called once all data has been deleted. A listener resets its own state and writes nothing. */
export function onWipe(listener: () => void): () => void {
  wipeListeners.add(listener);
  return () => wipeListeners.delete(listener);
}
