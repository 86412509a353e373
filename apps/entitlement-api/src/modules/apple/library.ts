import type { KeyObject, X509Certificate } from 'node:crypto';

import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
  type Environment,
} from '@apple/app-store-server-library';

import type { Settings } from '../../config/env';

export type AppleSettings = NonNullable<Settings['apple']>;

type FetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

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
    ...[path, query, method, , headers]: Parameters<FetchRequest>
  ) {
    const signal = AbortSignal.timeout(this.timeoutMs);
    const response = fetch(`${this.url}${path}?${query}`, { method, headers, signal });
    // The library reads only `ok`, `status` and `json()` of the node-fetch response it expects.
    return response as unknown as ReturnType<FetchRequest>;
  }
}

/**
 * Apple's verifier, checking each certificate chain once and every signature each time.
 *
 * Its online checks stay off: they refuse a genuine receipt whose certificate has since expired,
 * and a receipt alone grants nothing here. Apple's own answer about it does.
 */
export class Verifier extends SignedDataVerifier {
  /** Only chains that lead to a trusted root get in, and Apple has few. */
  private readonly checkedChains = new Map<string, { key: KeyObject; from: number; to: number }>();

  constructor(apple: AppleSettings, environment: Environment) {
    super(apple.APPLE_ROOT_FILES, false, environment, apple.APPLE_BUNDLE_ID, apple.APPLE_APP_ID);
  }

  protected override async verifyCertificateChain(
    roots: X509Certificate[],
    leaf: X509Certificate,
    intermediate: X509Certificate,
    signedAt: Date,
  ) {
    const id = leaf.fingerprint256 + intermediate.fingerprint256;
    const checked = this.checkedChains.get(id);
    const time = signedAt.getTime();
    if (checked && checked.from <= time && time <= checked.to) return checked.key;

    const key = await super.verifyCertificateChain(roots, leaf, intermediate, signedAt);
    const chain = [leaf, intermediate, ...roots.filter((root) => intermediate.checkIssued(root))];
    this.checkedChains.set(id, {
      key,
      from: Math.max(...chain.map(({ validFrom }) => Date.parse(validFrom))),
      to: Math.min(...chain.map(({ validTo }) => Date.parse(validTo))),
    });
    return key;
  }
}
