// Expo writes each EXPO_PUBLIC_ variable into the bundle when it is built.

/** The subscription's product id, the same in both stores. */
export const PRODUCT_ID = process.env.EXPO_PUBLIC_PRODUCT_ID || 'adaptive_monthly';
export const ENTITLEMENT_URL = process.env.EXPO_PUBLIC_ENTITLEMENT_URL;
export const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL;
export const PRIVACY_URL = process.env.EXPO_PUBLIC_PRIVACY_URL;
