import type { Shop } from './shop';

export const realShop = (): Shop => ({
  kind: 'closed',
  reason: 'Subscriptions are bought in the phone app, through the App Store or Google Play.',
});
