import { Platform } from 'react-native';
import * as Iap from 'expo-iap';
import {
  CANCELLED_ENTITLEMENT,
  NO_ENTITLEMENT,
  PENDING_ENTITLEMENT,
  RESTRICTED_ERROR_CODE,
  REVOKED_ENTITLEMENT,
} from '../constants/billing.constants';
import { getPurchaseSource, isEarlierBuyer, isLivePurchase } from '../helpers/entitlement.helper';
import { applyTimeout } from '../helpers/timeout.helper';

const QUERY_TIMEOUT_MS = 15_000;
// For calls that show a store sheet. A purchase completed after this still reaches subscribers.
const INTERACTIVE_TIMEOUT_MS = 120_000;

const ENTITLEMENTS_BY_ERROR_CODE = {
  'user-cancelled': CANCELLED_ENTITLEMENT,
  'deferred-payment': PENDING_ENTITLEMENT,
  pending: PENDING_ENTITLEMENT,
};
const ALREADY_OWNED_ERROR_CODES = ['already-owned', 'duplicate-purchase'];

const convertErrorToEntitlement = (error) => {
  if (!Object.hasOwn(ENTITLEMENTS_BY_ERROR_CODE, error.code)) throw error;
  return ENTITLEMENTS_BY_ERROR_CODE[error.code];
};

// Google refunds an unacknowledged purchase, and finishTransaction can resolve without having
// acknowledged. Every read therefore repeats it, and a failure never withholds Pro.
const acknowledgePurchase = (purchase) => {
  if (purchase.isAcknowledgedAndroid) return;
  Iap.finishTransaction({ purchase, isConsumable: false }).catch(() => {});
};

/** Returns the Billing interface (billing.constants.js) on StoreKit and Play Billing. */
export const createStoreBilling = ({ productId, lastPaidBuildNumber }) => {
  const subscribers = new Set();
  let hasStoreListeners = false;
  // The resolve and reject functions of the purchase in progress.
  let activePurchase = null;

  const selectOwnPurchases = (purchases) =>
    purchases.filter((purchase) => purchase?.productId === productId);

  /** Acknowledges live `purchases` and returns their entitlement, or null if they prove nothing. */
  const processPurchases = (purchases) => {
    const ownPurchases = selectOwnPurchases(purchases);
    const livePurchases = ownPurchases.filter(isLivePurchase);
    livePurchases.forEach(acknowledgePurchase);
    if (livePurchases.length > 0) {
      return { active: true, source: getPurchaseSource(livePurchases[0]) };
    }
    return ownPurchases.some(({ purchaseState }) => purchaseState === 'pending')
      ? PENDING_ENTITLEMENT
      : null;
  };

  // `result` is a purchase, an array of purchases or null, depending on the platform and channel.
  const handlePurchaseResult = (result) => {
    const entitlement = processPurchases([result].flat());
    if (entitlement === null) return;
    activePurchase?.resolve(entitlement);
    if (entitlement.active) subscribers.forEach((subscriber) => subscriber(entitlement));
  };

  // initConnection is idempotent, and calling it each time recovers a dropped Play connection.
  const connectToStore = async () => {
    if (!hasStoreListeners) {
      Iap.purchaseUpdatedListener(handlePurchaseResult);
      Iap.purchaseErrorListener((error) => activePurchase?.reject(error));
      hasStoreListeners = true;
    }
    if (await Iap.initConnection()) return;
    throw Object.assign(new Error('initConnection resolved false'), {
      code: RESTRICTED_ERROR_CODE,
    });
  };

  const fetchPrice = async () => {
    const products = await Iap.fetchProducts({ skus: [productId], type: 'in-app' });
    const price = products.find(({ id }) => id === productId)?.displayPrice;
    if (!price) throw new Error(`fetchProducts returned no displayPrice for "${productId}"`);
    return price;
  };

  const readAppleHistory = async () => {
    if (
      lastPaidBuildNumber !== null &&
      isEarlierBuyer(await Iap.getAppTransactionIOS(), lastPaidBuildNumber)
    ) {
      return { active: true, source: 'legacy' };
    }
    const history = selectOwnPurchases(
      await Iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false }),
    );
    const isRevoked = history.some((purchase) => purchase.revocationDateIOS);
    return processPurchases(history) ?? (isRevoked ? REVOKED_ENTITLEMENT : null);
  };

  const readEntitlement = async () => {
    const entitlement =
      processPurchases(await Iap.getAvailablePurchases()) ??
      (Platform.OS === 'ios' ? await readAppleHistory() : null);
    if (entitlement !== null) return entitlement;
    // An offline device also gives an empty list. The product query proves the store was reached.
    await fetchPrice();
    return NO_ENTITLEMENT;
  };

  const queryStore = (query) => applyTimeout(connectToStore().then(query), QUERY_TIMEOUT_MS);

  // The result arrives through the promise, the listeners or both; the first to answer settles it.
  const requestPurchase = () =>
    new Promise((resolve, reject) => {
      activePurchase = { resolve, reject };
      const request = { apple: { sku: productId }, google: { skus: [productId] } };
      Iap.requestPurchase({ type: 'in-app', request }).then(handlePurchaseResult, reject);
    });

  const buy = async () => {
    await queryStore(fetchPrice);
    try {
      return await applyTimeout(requestPurchase(), INTERACTIVE_TIMEOUT_MS);
    } catch (error) {
      if (ALREADY_OWNED_ERROR_CODES.includes(error.code)) return queryStore(readEntitlement);
      return convertErrorToEntitlement(error);
    } finally {
      activePurchase = null;
    }
  };

  const restore = async () => {
    await applyTimeout(connectToStore(), QUERY_TIMEOUT_MS);
    try {
      await applyTimeout(Iap.restorePurchases(), INTERACTIVE_TIMEOUT_MS);
    } catch (error) {
      return convertErrorToEntitlement(error);
    }
    return queryStore(readEntitlement);
  };

  const subscribe = (subscriber) => {
    subscribers.add(subscriber);
    return () => {
      subscribers.delete(subscriber);
    };
  };

  return {
    getEntitlement: () => queryStore(readEntitlement),
    getPrice: () => queryStore(fetchPrice),
    buy,
    restore,
    subscribe,
  };
};
