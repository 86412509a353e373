import { realShop } from './real-shop';
import type { Shop } from './shop';

export function openShop(): Shop {
  // Metro settles this condition while it bundles, so a release build holds no stand-in at all.
  // That only works with the variables written out here and a `require` inside the branch.
  if (
    process.env.EXPO_PUBLIC_LOCAL_BILLING === '1' ||
    (__DEV__ && process.env.EXPO_PUBLIC_LOCAL_BILLING !== '0')
  ) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return (require('./local-shop') as typeof import('./local-shop')).localShop();
  }
  return realShop();
}
