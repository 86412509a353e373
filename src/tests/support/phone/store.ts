import { Platform } from 'react-native';

/** A stand-in for the native half of expo-iap. The library's own JavaScript still runs. */

export const PRODUCT_ID = 'adaptive_monthly';
export const onIos = Platform.OS === 'ios';

const phase = (micros, formattedPrice, billingPeriod) => ({
  priceAmountMicros: String(micros),
  formattedPrice,
  billingPeriod,
  billingCycleCount: 1,
});
const playOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const MONTHLY = phase(5_490_000, '5,49 €', 'P1M');

function product() {
  const shared = { id: PRODUCT_ID, type: 'subs', platform: Platform.OS };
  if (onIos) {
    return {
      ...shared,
      displayPrice: '5,49 €',
      subscriptionGroupIdIOS: 'group',
      subscriptionPeriodNumberIOS: '1',
      subscriptionPeriodUnitIOS: 'month',
      subscriptionOffers: [
        { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'month', value: 3 } },
        { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 1 } },
      ],
    };
  }
  return {
    ...shared,
    displayPrice: 'Free',
    subscriptionOffers: [
      playOffer('discount', phase(990_000, '0,99 €', 'P1M'), MONTHLY),
      playOffer('base', MONTHLY),
      ...(store.trialUnused ? [playOffer('trial', phase(0, 'Free', 'P1W'), MONTHLY)] : []),
    ],
  };
}

let transactions = 0;

export const purchaseOf = (purchaseToken, fields = {}) => ({
  // On iOS the library drops an event whose id it has seen, in whichever test.
  id: `transaction-${++transactions}`,
  transactionId: purchaseToken,
  purchaseToken,
  productId: PRODUCT_ID,
  purchaseState: 'purchased',
  store: onIos ? 'apple' : 'google',
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: true,
  ...fields,
});

const fresh = () => ({
  reachable: true,
  trialUnused: true,
  owned: [],
  finished: [],
  listeners: [],
  /** What happens on the store's payment sheet. */
  checkout: async () => void emit('purchase-updated', purchaseOf('receipt')),
});
export const store = fresh();
export const resetStore = () => Object.assign(store, fresh());

export function emit(event, payload) {
  store.listeners.filter(([name]) => name === event).forEach(([, listener]) => listener(payload));
}

export const nativeIap = {
  addListener: (event, listener) => void store.listeners.push([event, listener]),
  initConnection: jest.fn(async () => store.reachable),
  fetchProducts: jest.fn(async () => [product()]),
  isEligibleForIntroOfferIOS: async (group) => group === 'group' && store.trialUnused,
  requestPurchase: jest.fn(() => store.checkout()),
  getAvailableItems: async () => store.owned,
  syncIOS: jest.fn(async () => true),
  finishTransaction: async (purchase, isConsumable) =>
    void (isConsumable || store.finished.push(purchase.purchaseToken)),
  acknowledgePurchaseAndroid: async (token) => void store.finished.push(token),
  deepLinkToSubscriptionsAndroid: jest.fn(async () => {}),
};

/** What `expo-iap/build/ExpoIapModule` exports. */
export const iapModule = {
  __esModule: true,
  default: nativeIap,
  getNativeModule: () => nativeIap,
  NATIVE_ERROR_CODES: {},
};
