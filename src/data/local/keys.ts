const PREFIX = 'awp:';

export const ROOT_KEY = `${PREFIX}training`;
export const SHELF_PREFIX = `${PREFIX}shelf:`;
export const ASIDE_PREFIX = `${PREFIX}aside:`;
const SMALL_PREFIX = `${PREFIX}small:`;

export type ShelfKind = 'block' | 'digest' | 'chat';

export const shelfKey = (shelf: string, kind: ShelfKind, index: number): string =>
  `${SHELF_PREFIX}${shelf}:${kind}:${index}`;

export const smallKey = (name: string): string => SMALL_PREFIX + name;

export const isOurs = (key: string): boolean => key.startsWith(PREFIX);

/** Small records, set aside or not, belong to this install and never leave it. */
export const isPortable = (key: string): boolean => isOurs(key) && !key.includes(SMALL_PREFIX);

/** The shelf that a key lies on, or undefined for any other key. */
export const shelfOf = (key: string): string | undefined =>
  key.startsWith(SHELF_PREFIX) ? key.split(':')[2] : undefined;

/** How many places of one kind a shelf has, going by the highest in use. */
export const placesOn = (keys: readonly string[], shelf: string, kind: ShelfKind): number =>
  keys
    .filter((key) => shelfOf(key) === shelf && key.split(':')[3] === kind)
    .reduce((places, key) => Math.max(places, Number(key.split(':')[4]) + 1), 0);
