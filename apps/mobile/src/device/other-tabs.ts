/** A phone runs one copy of the app, so nothing else changes its storage. */
export function onStoredElsewhere(_listener: (key: string) => void): () => void {
  return () => {};
}
