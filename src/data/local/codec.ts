import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';

/** Of stored records and of export files. Format 1 is a subset of 2, and is read as it is. */
export const FORMAT_VERSION = 2;

export type Fault = 'damaged' | 'newer' | 'unavailable';
export type Reading<Value> =
  { kind: 'found'; value: Value } | { kind: 'missing' } | { kind: 'unreadable'; fault: Fault };

const envelopeSchema = z.object({
  version: z.int().check(z.gte(1)),
  data: z.optional(z.unknown()),
  packed: z.optional(z.string()),
});

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** About a tenth of the size, for the records that pile up over the years. */
export function encodePacked(data: unknown): string {
  const packed = btoa(strFromU8(deflateSync(strToU8(JSON.stringify(data))), true));
  return JSON.stringify({ version: FORMAT_VERSION, packed });
}

const unpack = (packed: string): unknown =>
  JSON.parse(strFromU8(inflateSync(strToU8(atob(packed), true))));

export function decode<Value>(text: string | null, schema: z.ZodMiniType<Value>): Reading<Value> {
  if (text === null) return { kind: 'missing' };
  try {
    const { version, data, packed } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { kind: 'unreadable', fault: 'newer' };
    return { kind: 'found', value: schema.parse(packed === undefined ? data : unpack(packed)) };
  } catch {
    return { kind: 'unreadable', fault: 'damaged' };
  }
}
