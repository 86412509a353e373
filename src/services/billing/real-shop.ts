import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { ENTITLEMENT_URL, PRODUCT_ID } from '@/config/subscription';
import { contextNow } from '@/services/context';
import { httpEntitlements } from '@/services/entitlement/http';

import { iapBilling } from './iap';
import type { Shop } from './shop';

export function realShop(): Shop {
  // Without a server, a purchase would be charged and could never be confirmed.
  if (!ENTITLEMENT_URL) {
    return { kind: 'closed', reason: 'Subscriptions are not on sale in this version of the app.' };
  }
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const billing = iapBilling(PRODUCT_ID, Constants.expoConfig?.android?.package);
  const now = () => contextNow().now;
  return {
    kind: 'open',
    billing,
    entitlements: httpEntitlements({ baseUrl: ENTITLEMENT_URL, platform, billing, now }),
  };
}
