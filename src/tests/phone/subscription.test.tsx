import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Platform } from 'react-native';

import { SubscriptionSection, UpgradeSheet } from '@/components/subscription';
import { encode } from '@/data/local/codec';
import { smallKey } from '@/data/local/keys';
import { subscription } from '@/store/entitlement';
import { bringToForeground, sendToBackground } from '@/tests/support/phone/app-state';
import { nativeIap, purchaseOf, resetStore, store } from '@/tests/support/phone/store';

jest.mock(
  '../../../node_modules/expo-iap/build/ExpoIapModule',
  () => jest.requireActual('@/tests/support/phone/store').iapModule,
);
jest.mock('axios', () => ({ post: jest.fn(), isAxiosError: () => false }));
jest.mock('@/config/subscription', () => ({
  PRODUCT_ID: 'adaptive_monthly',
  ENTITLEMENT_URL: 'https://entitlements.invalid',
}));
// The shop is chosen once, as the app starts. These tests are of a release build.
jest.mock('@/services/billing', () => ({
  openShop() {
    const development = jest.replaceProperty(globalThis, '__DEV__', false);
    const shop = jest.requireActual('@/services/billing').openShop();
    development.restore();
    return shop;
  },
}));

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const serverSays = (tier, days) =>
  axios.post.mockResolvedValue({ data: { tier, trialEndsAt: inDays(days), paidUntil: null } });
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));

async function launch() {
  render(
    <>
      <SubscriptionSection />
      <UpgradeSheet />
    </>,
  );
  await waitFor(() => expect(nativeIap.initConnection).toHaveBeenCalled());
}

beforeEach(() => {
  resetStore();
  jest.clearAllMocks();
  subscription.forget();
});

test('a release build cannot grant itself a subscription through the stand-in', async () => {
  const standInReceipt = encode(`stand-in paid ${inDays(0)}`);
  await AsyncStorage.setItem(smallKey('stand-in-receipt'), standInReceipt);
  await launch();
  await press('Restore purchase');

  expect(await screen.findByText(/has no running subscription/)).toBeTruthy();
  expect(screen.getByText('Free plan')).toBeTruthy();
  expect(screen.queryByText(/Nothing is charged/)).toBeNull();
  expect(axios.post).not.toHaveBeenCalled();
  expect(await AsyncStorage.getAllKeys()).toEqual([smallKey('stand-in-receipt')]);
});

test('development, by contrast, has the stand-in', () => {
  expect(jest.requireActual('@/services/billing').openShop().moveTo).toBeDefined();
});

test('a trial is bought at the store’s price, verified, and only then finished', async () => {
  let answer;
  axios.post.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  store.checkout = async () => purchaseOf('bought');
  await launch();
  await press('See the subscription');
  expect(await screen.findByText('7 days free, then 5,49 € every month')).toBeTruthy();
  await press('Start free trial');

  await waitFor(() => expect(axios.post).toHaveBeenCalled());
  expect(axios.post.mock.calls[0][1]).toEqual({
    installId: expect.stringMatching(/^[\da-f-]{36}$/),
    platform: Platform.OS,
    receipt: 'bought',
  });
  expect([store.finished, screen.queryByText('Free trial')]).toEqual([[], null]);

  await act(async () =>
    answer({ data: { tier: 'trial', trialEndsAt: inDays(7), paidUntil: null } }),
  );
  expect(await screen.findByText('Free trial')).toBeTruthy();
  expect(store.finished).toEqual(['bought']);
  expect(screen.queryByText('Upgrade')).toBeNull();
});

test('an unfinished purchase is finished at launch, and a lapse shows on return', async () => {
  store.owned = [purchaseOf('unfinished')];
  serverSays('trial', 7);
  await launch();
  expect(await screen.findByText('Free trial')).toBeTruthy();
  expect(store.finished).toEqual(['unfinished']);

  await sendToBackground();
  store.owned = [];
  serverSays('free', 0);
  await bringToForeground();
  expect(await screen.findByText('Subscription ended')).toBeTruthy();
});

test('without a price there is nothing to buy, and a way to try again', async () => {
  store.reachable = false;
  await launch();
  await press('See the subscription');
  expect(await screen.findByText(/did not give a price/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();

  store.reachable = true;
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeTruthy();
});
