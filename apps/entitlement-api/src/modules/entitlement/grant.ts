export interface Grant {
  tier: 'free' | 'trial' | 'paid';
  trialEndsAt: string | null;
  paidUntil: string | null;
}

export type StoreAnswer =
  /** `token` is what the store knows the subscription by. */
  { kind: 'verified'; token: string; grant: Grant } | { kind: 'refused'; reason: string };

/** Rejects whenever the store gave no usable answer, which must never count as a refusal. */
export type VerifyReceipt = (receipt: string) => Promise<StoreAnswer>;

export type Stores = { ios?: VerifyReceipt; android?: VerifyReceipt };

export const LAPSED: Grant = { tier: 'free', trialEndsAt: null, paidUntil: null };

/** A store's latest period of a subscription. */
export interface Period {
  /** Whether the store's state for it is one that gives access. */
  granted: boolean;
  trial: boolean;
  endsAtMs: number;
}

/** Goes by a running period if there is one, and by the one that ends last. */
export function grantFor(periods: Period[]): Grant {
  const now = Date.now();
  const lastFirst = periods.toSorted((a, b) => b.endsAtMs - a.endsAtMs);
  const running = lastFirst.find(({ granted, endsAtMs }) => granted && endsAtMs > now);
  const period = running ?? lastFirst[0];
  if (!period) return LAPSED;
  const end = new Date(running ? period.endsAtMs : Math.min(period.endsAtMs, now)).toISOString();
  return period.trial
    ? { tier: running ? 'trial' : 'free', trialEndsAt: end, paidUntil: null }
    : { tier: running ? 'paid' : 'free', trialEndsAt: null, paidUntil: end };
}
