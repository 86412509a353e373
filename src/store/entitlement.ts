import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { smallRecord } from '@/data/local/small-record';
import { isActive } from '@/domain/entitlement/access';
import type { PaidFeature } from '@/domain/entitlement/types';
import { openShop } from '@/services/billing';
import { contextNow } from '@/services/context';
import { entitlementSchema } from '@/services/entitlement/schema';

import { onWipe } from './data';
import { createSubscription, type SubscriptionState } from './subscription';

export const shop = openShop();

export const subscription = createSubscription({
  shop,
  record: smallRecord('entitlement', entitlementSchema),
  now: () => contextNow().now,
  newInstallId: randomUUID,
});
onWipe(subscription.forget);

export const useSubscription = <Slice>(select: (state: SubscriptionState) => Slice) =>
  useStore(subscription.store, select);

export const useHasAccess = () => useSubscription((state) => isActive(state.access));

export function openUpgrade(feature: PaidFeature) {
  subscription.store.setState(({ notice }) => ({
    upgradeOpen: true,
    wanted: feature,
    // Only a payment under way still matters: it keeps the user from paying twice.
    notice: notice === 'pending' || notice === 'boughtUnconfirmed' ? notice : null,
  }));
  void subscription.loadOffer();
}

export const closeUpgrade = () => subscription.store.setState({ upgradeOpen: false });

/** Runs the action for a subscriber, and opens the Upgrade sheet for anyone else. */
export function withAccess(feature: PaidFeature, action: () => void) {
  subscription.readClock();
  if (isActive(subscription.store.getState().access)) action();
  else openUpgrade(feature);
}
