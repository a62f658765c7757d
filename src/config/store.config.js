export const STORE_CONFIG = {
  /** The non-consumable product id, identical in App Store Connect and Play Console. */
  productId: 'strikebook_pro',
  /** The last iOS build number sold as a paid app, or null if the listing was always free. */
  lastPaidBuildNumber: null,
};
