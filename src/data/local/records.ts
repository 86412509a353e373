import AsyncStorage from '@react-native-async-storage/async-storage';
import { strToU8 } from 'fflate';
import { nanoid } from 'nanoid/non-secure';
import type * as z from 'zod/mini';

import { decode, type Reading } from './codec';
import { ASIDE_PREFIX } from './keys';

/** Never rejects. */
export const readRecord = <Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
): Promise<Reading<Value>> =>
  AsyncStorage.getItem(key).then(
    (text) => decode(text, schema),
    () => ({ kind: 'unreadable', fault: 'unavailable' }),
  );

/** Android writes a larger entry without complaint, and can never read it back. */
const MAX_ENTRY_BYTES = 1_900_000;

export async function writeText(key: string, text: string): Promise<void> {
  // No character takes more than three bytes for each of its UTF-16 units.
  if (text.length > MAX_ENTRY_BYTES / 3 && strToU8(text).length > MAX_ENTRY_BYTES)
    throw new Error(`${key} is too large to store.`);
  await AsyncStorage.setItem(key, text);
}

/** Copies a record that cannot be read to a key of its own, before its key is used again. */
export async function keepAside(key: string): Promise<void> {
  const text = await AsyncStorage.getItem(key);
  if (text !== null) await AsyncStorage.setItem(`${ASIDE_PREFIX}${key}:${nanoid(6)}`, text);
}
