import type { Offer } from '@/domain/entitlement/types';

export type PurchaseOutcome =
  | { kind: 'bought'; receipt: string }
  /** Waiting for a parent's approval or a cash payment. `onPurchase` reports it when it clears. */
  | { kind: 'pending' }
  | { kind: 'alreadyOwned' }
  | { kind: 'cancelled' };

/** A store. Every promise rejects when the store cannot be reached. */
export interface BillingService {
  offer(): Promise<Offer>;
  purchase(): Promise<PurchaseOutcome>;
  /** Syncs with the store account first, which may ask the user to sign in. */
  restore(): Promise<string | null>;
  currentReceipt(): Promise<string | null>;
  /** Tells the store that a verified purchase was delivered. Google refunds it otherwise. */
  finish(receipt: string): Promise<void>;
  /** Reports purchases made outside `purchase()`, such as renewals. Returns a way to stop. */
  onPurchase(listener: (receipt: string) => void): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  manage(): Promise<void>;
}
