import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { z } from 'zod';

type Env = Record<string, string | undefined>;

const text = z.string('is not set');
const whole = (min: number, max: number) =>
  z.coerce.number('must be a number').int().min(min).max(max);

/** A setting that names a file. What the file holds never goes into a message. */
const file = <Value>(holds: string, read: (contents: Buffer) => Value) =>
  text.transform((path, context) => {
    try {
      return read(readFileSync(path.trim()));
    } catch {
      context.addIssue(`${path} cannot be read as ${holds}`);
      return z.NEVER;
    }
  });

const serverSchema = z.object({
  HOST: text.default('127.0.0.1'),
  PORT: whole(0, 65535).default(8787),
  DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, 'must start with postgres://').optional(),
  SQLITE_FILE: text.default('entitlements.sqlite'),
  PRODUCT_ID: text.default('adaptive_monthly'),
  TRUSTED_PROXIES: text.optional(),
  RATE_LIMIT_PER_MINUTE: whole(1, 1e9).default(120),
  // The app gives up after 10 s, and Google can take two calls: one to sign in, one to ask.
  STORE_TIMEOUT_MS: whole(1, 9000).default(4000),
  DEADLINE_MS: whole(1, 60_000).default(9500),
});

const appleSchema = z.object({
  APPLE_BUNDLE_ID: text,
  APPLE_APP_ID: text.pipe(z.coerce.number<string>('must be a number')),
  APPLE_ISSUER_ID: text,
  APPLE_KEY_ID: text,
  APPLE_KEY_FILE: file('a .p8 key', (contents) => {
    const key = createPrivateKey(contents);
    z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
    return key;
  }),
  APPLE_ROOT_FILES: text
    .transform((paths) => paths.split(','))
    .pipe(z.array(file('a certificate', (contents) => new X509Certificate(contents).raw))),
});

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const googleSchema = z.object({
  GOOGLE_PACKAGE_NAME: text,
  GOOGLE_KEY_FILE: file('a service account key', (contents) => {
    const account = serviceAccountSchema.parse(JSON.parse(contents.toString()));
    createPrivateKey(account.private_key);
    return account;
  }),
});

function parse<Schema extends z.ZodObject>(schema: Schema, env: Env): z.output<Schema> {
  const result = schema.safeParse(env);
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}

/** A store is either left out or set up in full: half of its settings stop the server. */
const parseStore = <Schema extends z.ZodObject>(schema: Schema, env: Env) =>
  Object.keys(schema.shape).some((name) => name in env) ? parse(schema, env) : undefined;

export function readSettings(variables: Env) {
  const env = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  return {
    ...parse(serverSchema, env),
    apple: parseStore(appleSchema, env),
    google: parseStore(googleSchema, env),
  };
}

export type Settings = ReturnType<typeof readSettings>;
