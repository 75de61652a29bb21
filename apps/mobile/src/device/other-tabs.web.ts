/** Calls back with each stored key that another tab changes, until the returned function is called. */
export function onStoredElsewhere(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => void (key && listener(key));
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
