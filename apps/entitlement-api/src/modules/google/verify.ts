import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';

import { grantFor, LAPSED, type StoreAnswer, type VerifyReceipt } from '../entitlement/grant';

interface Options {
  /** Required: nothing here looks for credentials in the environment or a metadata server. */
  auth: NonNullable<androidpublisher_v3.Options['auth']>;
  url: string;
  packageName: string;
  productId: string;
  timeoutMs: number;
}

const GRANTED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  // Cancelled only means that it will not renew.
  'SUBSCRIPTION_STATE_CANCELED',
];
const BAD_TOKEN_REASONS = ['invalid', 'invalidValue', 'purchaseTokenMismatch'];

const UNKNOWN: StoreAnswer = {
  kind: 'refused',
  reason: 'Google Play does not know this purchase for this app.',
};

/** An error in the API's own shape. A failed sign-in or a proxy's error page has another. */
const apiErrorSchema = z.object({
  response: z.object({
    status: z.number(),
    data: z.object({
      error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
    }),
  }),
});

function answerForError(error: unknown, token: string): StoreAnswer {
  const response = apiErrorSchema.safeParse(error).data?.response;
  const reason = response?.data.error.errors[0]?.reason ?? '';
  // Google forgets a subscription 60 days after it ends.
  if (response?.status === 410) return { kind: 'verified', token, grant: LAPSED };
  if (response?.status === 400 && BAD_TOKEN_REASONS.includes(reason)) return UNKNOWN;
  // A package name that Google does not know is the operator's mistake, not the user's.
  if (response?.status === 404 && reason !== 'applicationNotFound') return UNKNOWN;
  throw error;
}

export function googlePlay(options: Options): VerifyReceipt {
  const { auth, url, packageName, productId, timeoutMs } = options;
  const { subscriptionsv2 } = androidpublisher({
    version: 'v3',
    auth,
    rootUrl: url,
    timeout: timeoutMs,
    retry: false,
  }).purchases;

  function answerFor(
    purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
    token: string,
  ): StoreAnswer {
    const { subscriptionState, lineItems } = purchase;
    if (!subscriptionState || !lineItems) throw new Error('Google Play gave no subscription');
    const ours = lineItems.filter((item) => item.productId === productId);
    if (ours.length === 0)
      return { kind: 'refused', reason: 'The receipt is for another product.' };

    const granted = GRANTED_STATES.includes(subscriptionState);
    const periods = ours.flatMap(({ expiryTime, offerPhase }) =>
      expiryTime
        ? [{ granted, trial: Boolean(offerPhase?.freeTrial), endsAtMs: Date.parse(expiryTime) }]
        : [],
    );
    if (granted && periods.length === 0) throw new Error('Google Play gave no end date');
    return { kind: 'verified', token, grant: grantFor(periods) };
  }

  return async (token) => {
    // The token becomes part of a path, where dots alone would lead somewhere else.
    if (/^\.+$/.test(token)) return UNKNOWN;
    return subscriptionsv2.get({ packageName, token }).then(
      ({ data }) => answerFor(data, token),
      (error: unknown) => answerForError(error, token),
    );
  };
}
