import { ROOT_KEY } from './keys';

/** Browser tabs share their storage, and a stale one would save over another's sets. */
export function onSavedElsewhere(listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent) => key === ROOT_KEY && listener();
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
