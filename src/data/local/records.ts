import AsyncStorage from '@react-native-async-storage/async-storage';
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

/** Copies a record that cannot be read to a key of its own, before its key is used again. */
export async function keepAside(key: string): Promise<void> {
  const text = await AsyncStorage.getItem(key);
  if (text !== null) await AsyncStorage.setItem(`${ASIDE_PREFIX}${key}:${nanoid(6)}`, text);
}
