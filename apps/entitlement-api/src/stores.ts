import { auth } from '@googleapis/androidpublisher';

import type { Settings } from './config/env';
import { appStore } from './modules/apple/verify';
import type { Stores } from './modules/entitlement/grant';
import { googlePlay } from './modules/google/verify';

/** The real stores, for those that have credentials. No other file names their addresses. */
export function realStores({ apple, google, PRODUCT_ID, STORE_TIMEOUT_MS }: Settings): Stores {
  const shared = { productId: PRODUCT_ID, timeoutMs: STORE_TIMEOUT_MS };
  return {
    ios:
      apple &&
      appStore({
        ...shared,
        apple,
        urls: {
          production: 'https://api.storekit.apple.com',
          sandbox: 'https://api.storekit-sandbox.apple.com',
        },
      }),
    android:
      google &&
      googlePlay({
        ...shared,
        url: 'https://androidpublisher.googleapis.com',
        packageName: google.GOOGLE_PACKAGE_NAME,
        auth: new auth.JWT({
          email: google.GOOGLE_KEY_FILE.client_email,
          key: google.GOOGLE_KEY_FILE.private_key,
          scopes: ['https://www.googleapis.com/auth/androidpublisher'],
          transporterOptions: { timeout: STORE_TIMEOUT_MS },
        }),
      }),
  };
}
