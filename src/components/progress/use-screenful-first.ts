import { useDeferredValue } from 'react';

const SCREENFUL = 18;

/** A screenful of a long list at once, and the rest after that frame is drawn. */
export function useScreenfulFirst<Item>(items: Item[], open: boolean): Item[] {
  return useDeferredValue(open) ? items : items.slice(0, SCREENFUL);
}
