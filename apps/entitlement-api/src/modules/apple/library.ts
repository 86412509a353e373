import { X509Certificate, type KeyObject } from 'node:crypto';

import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
  type Environment,
} from '@apple/app-store-server-library';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import fetch from 'node-fetch';

import type { Settings } from '../../config/env';

export type AppleSettings = NonNullable<Settings['apple']>;

/** Apple's client has no timeout and no setting for its address. */
export class TimedClient extends AppStoreServerAPIClient {
  constructor(
    apple: AppleSettings,
    environment: Environment,
    private readonly url: string,
    private readonly timeoutMs: number,
  ) {
    // The key goes straight to jsonwebtoken, which would parse a string again for every request.
    const key = apple.APPLE_KEY_FILE as unknown as string;
    super(key, apple.APPLE_KEY_ID, apple.APPLE_ISSUER_ID, apple.APPLE_BUNDLE_ID, environment);
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    return fetch(`${this.url}${path}?${query}`, { method, body, headers, timeout: this.timeoutMs });
  }
}

const ES256 = { algorithms: ['ES256'] };

interface Chain {
  key: KeyObject;
  validFrom: number;
  validTo: number;
}

function chainOf(jws: string): Chain {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const certificates = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  return {
    key: certificates[0]!.publicKey,
    validFrom: Math.max(...certificates.map(({ validFrom }) => Date.parse(validFrom))),
    validTo: Math.min(...certificates.map(({ validTo }) => Date.parse(validTo))),
  };
}

/**
 * Apple's verifier, checking each certificate chain once and every signature each time. Reading the
 * same certificates again is otherwise most of the work of a request.
 *
 * Its online checks stay off: they refuse a genuine receipt whose certificate has since expired,
 * and a receipt alone grants nothing here. Apple's own answer about it does.
 */
export class Verifier extends SignedDataVerifier {
  /** By JWS header. Only a header that Apple has signed gets in, so there are few. */
  private readonly chains = new Map<string, Chain>();

  constructor(apple: AppleSettings, environment: Environment) {
    super(apple.APPLE_ROOT_FILES, false, environment, apple.APPLE_BUNDLE_ID, apple.APPLE_APP_ID);
  }

  protected override async verifyJWT<Payload>(
    jws: string,
    validator: { validate(value: unknown): value is Payload },
    signedDateOf: (payload: Payload) => Date,
  ): Promise<Payload> {
    const [header = ''] = jws.split('.', 1);
    const chain = this.chains.get(header);
    const signed = chain && (await jwtVerify(jws, chain.key, ES256).catch(() => null));
    if (signed && validator.validate(signed.payload)) {
      const signedAt = signedDateOf(signed.payload).getTime();
      if (chain.validFrom <= signedAt && signedAt <= chain.validTo) return signed.payload;
    }
    // A new chain, and anything that did not pass above, is the library's to judge.
    const payload = await super.verifyJWT(jws, validator, signedDateOf);
    this.chains.set(header, chainOf(jws));
    return payload;
  }
}
