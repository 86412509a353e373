import { Linking } from 'react-native';

import { iapBilling } from '@/services/billing/iap';
import {
  emit,
  nativeIap,
  onIos,
  PRODUCT_ID,
  purchaseOf,
  resetStore,
  store,
} from '@/tests/support/phone/store';

jest.mock(
  '../../../node_modules/expo-iap/build/ExpoIapModule',
  () => jest.requireActual('@/tests/support/phone/store').iapModule,
);

let billing;
beforeEach(() => {
  resetStore();
  jest.clearAllMocks();
  billing = iapBilling(PRODUCT_ID, 'app.example');
});

test('gives the store’s price, and its trial only to someone who may take it', async () => {
  expect(await billing.offer()).toEqual({
    price: '5,49 €',
    period: 'month',
    trial: '7 days',
    cancelPlace: expect.stringContaining(onIos ? 'App Store' : 'Google Play'),
  });
  store.trialUnused = false;
  expect(await billing.offer()).toMatchObject({ price: '5,49 €', trial: null });
});

test('has no offer when the store is out of reach or does not sell the product', async () => {
  store.reachable = false;
  await expect(billing.offer()).rejects.toThrow('not available');
  store.reachable = true;
  nativeIap.fetchProducts.mockResolvedValueOnce([]);
  await expect(billing.offer()).rejects.toThrow('does not sell');
});

test.each([
  [true, 'trial'],
  [false, 'base'],
])('buys the offer that was shown (trial unused: %s)', async (trialUnused, offerToken) => {
  store.trialUnused = trialUnused;
  expect(await billing.purchase()).toEqual({ kind: 'bought', receipt: 'receipt' });
  expect(nativeIap.requestPurchase.mock.calls[0][0]).toMatchObject(
    onIos
      ? { type: 'subs', request: { apple: { sku: PRODUCT_ID } } }
      : { type: 'subs', skus: [PRODUCT_ID], subscriptionOffers: [{ sku: PRODUCT_ID, offerToken }] },
  );
});

test('finishes a purchase only when told to, and once', async () => {
  await billing.purchase();
  expect(store.finished).toEqual([]);
  await billing.finish('receipt');
  await billing.finish('receipt');
  expect(store.finished).toEqual(['receipt']);
});

test('takes a purchase that the store hands back without an event', async () => {
  store.checkout = async () => (onIos ? purchaseOf('direct') : [purchaseOf('direct')]);
  expect(await billing.purchase()).toEqual({ kind: 'bought', receipt: 'direct' });
});

test('a pending purchase has no receipt until it clears', async () => {
  const heard = jest.fn();
  billing.onPurchase(heard);
  store.owned = [purchaseOf('slow', { purchaseState: 'pending' })];
  store.checkout = async () => emit('purchase-updated', store.owned[0]);

  expect(await billing.purchase()).toEqual({ kind: 'pending' });
  expect(await billing.currentReceipt()).toBeNull();
  await billing.finish('slow');
  expect(store.finished).toEqual([]);

  emit('purchase-updated', purchaseOf('slow'));
  expect(heard.mock.calls).toEqual([['slow']]);
});

describe.each([
  ['an event', (code) => async () => emit('purchase-error', { code })],
  ['a rejection', (code) => () => Promise.reject(Object.assign(new Error(code), { code }))],
])('an error that comes as %s', (_name, failWith) => {
  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
  ])('%s is no failure', async (code, kind) => {
    store.checkout = failWith(code);
    expect(await billing.purchase()).toEqual({ kind });
  });

  test('network-error is one', async () => {
    store.checkout = failWith('network-error');
    await expect(billing.purchase()).rejects.toMatchObject({ code: 'network-error' });
  });
});

test('hears of a purchase delivered while connecting, and ignores other products', async () => {
  const heard = jest.fn();
  billing.onPurchase(heard);
  nativeIap.initConnection.mockImplementationOnce(async () => {
    emit('purchase-updated', purchaseOf('other', { productId: 'other' }));
    emit('purchase-updated', purchaseOf('renewal'));
    return true;
  });
  await billing.currentReceipt();
  await billing.currentReceipt();
  emit('purchase-updated', purchaseOf('next renewal'));
  expect(heard.mock.calls).toEqual([['renewal'], ['next renewal']]);
});

test('the current receipt is the newest of our product, found without a sign-in', async () => {
  store.owned = [
    purchaseOf('old'),
    purchaseOf('new', { transactionDate: 2, isAcknowledgedAndroid: !onIos }),
    purchaseOf('other', { transactionDate: 3, productId: 'other' }),
  ];
  expect(await billing.currentReceipt()).toBe('new');
  expect(nativeIap.syncIOS).not.toHaveBeenCalled();
  await billing.finish('new');
  expect(store.finished).toEqual(onIos ? ['new'] : []);
});

test('restoring syncs with the App Store, and a cancelled sign-in is no failure', async () => {
  store.owned = [purchaseOf('owned')];
  nativeIap.syncIOS.mockImplementationOnce(() => Promise.reject({ code: 'user-cancelled' }));
  expect(await billing.restore()).toBe('owned');
  expect(nativeIap.syncIOS).toHaveBeenCalledTimes(onIos ? 1 : 0);
});

test('managing opens the store’s own page', async () => {
  await billing.manage();
  if (onIos) expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('subscriptions'));
  else {
    expect(nativeIap.deepLinkToSubscriptionsAndroid).toHaveBeenCalledWith({
      skuAndroid: PRODUCT_ID,
      packageNameAndroid: 'app.example',
    });
  }
});
