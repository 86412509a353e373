import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import { appStoreOffer, playOffer, type StoreOffer } from './offer';
import type { BillingService, PurchaseOutcome } from './types';

/** What the stores report as errors, though nothing went wrong. */
const OUTCOME_OF_CODE = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, { kind: 'cancelled' }],
  [ErrorCode.DeferredPayment, { kind: 'pending' }],
  [ErrorCode.Pending, { kind: 'pending' }],
  [ErrorCode.AlreadyOwned, { kind: 'alreadyOwned' }],
  [ErrorCode.DuplicatePurchase, { kind: 'alreadyOwned' }],
]);

const outcomeOfError = (error: unknown) =>
  OUTCOME_OF_CODE.get((error as { code?: unknown } | null)?.code);

/** The App Store or Google Play, through expo-iap. */
export function iapBilling(productId: string, androidPackage?: string): BillingService {
  const purchasesByReceipt = new Map<string, Purchase>();
  const listeners = new Set<(receipt: string) => void>();
  let checkout: { settle(outcome: PurchaseOutcome): void; fail(error: unknown): void } | undefined;
  let listening = false;

  /** Only a completed purchase has a receipt: a pending one is neither granted nor finished. */
  function receiptOf(purchase: Purchase) {
    const receipt = purchase.purchaseToken;
    if (purchase.productId !== productId || purchase.purchaseState !== 'purchased') return null;
    if (receipt) purchasesByReceipt.set(receipt, purchase);
    return receipt ?? null;
  }

  function handlePurchase(purchase: Purchase) {
    if (purchase.productId !== productId) return;
    const receipt = receiptOf(purchase);
    if (checkout) checkout.settle(receipt ? { kind: 'bought', receipt } : { kind: 'pending' });
    else if (receipt) listeners.forEach((listener) => listener(receipt));
    checkout = undefined;
  }

  /** Asked before every call, since Google Play drops idle connections. An open one is reused. */
  async function connect() {
    // The listeners come first: unfinished purchases are delivered as the connection opens.
    if (!listening) {
      purchaseUpdatedListener(handlePurchase);
      purchaseErrorListener((error) => checkout?.fail(error));
      listening = true;
    }
    if (!(await initConnection())) throw new Error('The store is not available');
  }

  async function storeOffer(): Promise<StoreOffer> {
    await connect();
    const [product] = (await fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
    if (product?.type !== 'subs') throw new Error(`The store does not sell ${productId}`);
    return product.platform === 'ios' ? appStoreOffer(product) : playOffer(product);
  }

  async function currentReceipt() {
    await connect();
    const purchases = await getAvailablePurchases();
    const newestFirst = [...purchases].sort((a, b) => b.transactionDate - a.transactionDate);
    return newestFirst.map(receiptOf).find(Boolean) ?? null;
  }

  return {
    currentReceipt,
    offer: async () => (await storeOffer()).offer,

    async purchase() {
      const { offerToken } = await storeOffer();
      const subscriptionOffers = offerToken ? [{ sku: productId, offerToken }] : [];
      try {
        return await new Promise<PurchaseOutcome>((settle, fail) => {
          checkout = { settle, fail };
          requestPurchase({
            type: 'subs',
            request: {
              apple: { sku: productId },
              google: { skus: [productId], subscriptionOffers },
            },
          }).then((result) => {
            // iOS hands back a purchase that the user already had without telling the listener.
            const [purchase] = [result ?? []].flat();
            if (purchase && checkout?.settle === settle) handlePurchase(purchase);
          }, fail);
        });
      } catch (error) {
        const outcome = outcomeOfError(error);
        if (!outcome) throw error;
        return outcome;
      } finally {
        checkout = undefined;
      }
    },

    async restore() {
      await connect();
      await restorePurchases().catch((error: unknown) => {
        if (outcomeOfError(error)?.kind !== 'cancelled') throw error;
      });
      return currentReceipt();
    },

    async finish(receipt) {
      const purchase = purchasesByReceipt.get(receipt);
      if (!purchase) return;
      const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
      if (!acknowledged) await finishTransaction({ purchase, isConsumable: false });
      purchasesByReceipt.delete(receipt);
    },

    onPurchase(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async manage() {
      await connect();
      await deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: androidPackage });
    },
  };
}
