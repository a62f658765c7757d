// expo-iap is replaced by the replies that its source and documentation give for each store.
import { Platform } from 'react-native';
import * as Iap from 'expo-iap';
import { createStoreBilling } from '../../src/services/billing.service';

jest.mock('expo-iap');

const PRODUCT_ID = 'pro';
const PURCHASE = { id: 'transaction-1', productId: PRODUCT_ID, purchaseState: 'purchased' };
const PURCHASED = { active: true, source: 'purchase' };
const NOT_OWNED = { active: false, source: 'none' };

const createBilling = (lastPaidBuildNumber = null) =>
  createStoreBilling({ productId: PRODUCT_ID, lastPaidBuildNumber });

const createStoreError = (code) => Object.assign(new Error(code), { code });

const createPendingPromise = () => new Promise(() => {});

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.calls[0][0](purchase);

const emitError = (code) => Iap.purchaseErrorListener.mock.calls[0][0]({ code });

const mockStore = (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.clearAllMocks();
  Iap.initConnection.mockResolvedValue(true);
  Iap.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, displayPrice: '14,99 €' }]);
  Iap.getAvailablePurchases.mockResolvedValue([]);
  Iap.requestPurchase.mockResolvedValue(platform === 'ios' ? PURCHASE : [PURCHASE]);
  Iap.finishTransaction.mockResolvedValue();
  Iap.restorePurchases.mockResolvedValue();
};

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => mockStore(platform));

  test('the price is the store’s localized one', async () => {
    expect(await createBilling().getPrice()).toBe('14,99 €');
  });

  test('a purchase is requested and finished as a non-consumable', async () => {
    expect(await createBilling().buy()).toEqual(PURCHASED);
    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    });
    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('a purchase that arrives only through the listener succeeds', async () => {
    Iap.requestPurchase.mockImplementation(() => new Promise(() => emitPurchase(PURCHASE)));
    expect(await createBilling().buy()).toEqual(PURCHASED);
  });

  test('a cancel that arrives only through the listener is a cancel', async () => {
    Iap.requestPurchase.mockImplementation(() => new Promise(() => emitError('user-cancelled')));
    expect(await createBilling().buy()).toEqual({ ...NOT_OWNED, reason: 'cancelled' });
  });

  test('a failed acknowledgement does not withhold Pro', async () => {
    Iap.finishTransaction.mockRejectedValue(createStoreError('service-error'));
    expect(await createBilling().buy()).toEqual(PURCHASED);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
  ])('the error %s is the outcome %s', async (code, reason) => {
    Iap.requestPurchase.mockRejectedValue(createStoreError(code));
    expect(await createBilling().buy()).toEqual({ ...NOT_OWNED, reason });
  });

  test('already owned re-reads the purchases', async () => {
    Iap.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    Iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    expect(await createBilling().buy()).toEqual(PURCHASED);
  });

  test('a late purchase reaches subscribers', async () => {
    const billing = createBilling();
    const subscriber = jest.fn();
    billing.subscribe(subscriber);
    await billing.getEntitlement();
    emitPurchase(PURCHASE);
    expect(subscriber.mock.calls).toEqual([[PURCHASED]]);
  });

  test('an empty list is not proof of a refund', async () => {
    expect(await createBilling().getEntitlement()).toStrictEqual(NOT_OWNED);
  });

  test('another product grants nothing', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, productId: 'other' }]);
    expect(await createBilling().getEntitlement()).toEqual(NOT_OWNED);
  });

  test('only Restore syncs with the store', async () => {
    const billing = createBilling();
    await billing.getEntitlement();
    expect(Iap.restorePurchases).not.toHaveBeenCalled();
    await billing.restore();
    expect(Iap.restorePurchases).toHaveBeenCalledTimes(1);
  });

  test.each(['getEntitlement', 'buy', 'restore'])(
    '%s rejects when the store is unreachable',
    async (method) => {
      Iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));
      await expect(createBilling()[method]()).rejects.toThrow('network-error');
    },
  );

  test.each([
    ['getEntitlement', 'initConnection', createPendingPromise],
    ['restore', 'restorePurchases', createPendingPromise],
    ['buy', 'requestPurchase', createPendingPromise],
    ['buy', 'requestPurchase', async () => (platform === 'ios' ? null : [])],
  ])('%s times out when %s gives no answer', async (method, storeCall, reply) => {
    jest.useFakeTimers();
    jest.requireMock('expo-iap')[storeCall].mockImplementation(reply);
    const result = createBilling()
      [method]()
      .catch((error) => error.message);
    await jest.runAllTimersAsync();
    expect(await result).toMatch(/^Timed out/);
  });
});

describe('App Store', () => {
  const REFUNDED_PURCHASE = { ...PURCHASE, revocationDateIOS: 1_700_000_000_000 };

  const mockHistory = (purchases) =>
    Iap.getAvailablePurchases.mockImplementation(async (options) =>
      options?.onlyIncludeActiveItemsIOS === false ? purchases : [],
    );

  beforeEach(() => mockStore('ios'));

  test('a family member’s purchase has the source family', async () => {
    Iap.getAvailablePurchases.mockResolvedValue([
      { ...PURCHASE, ownershipTypeIOS: 'family_shared' },
    ]);
    expect(await createBilling().getEntitlement()).toEqual({ active: true, source: 'family' });
  });

  test('a revocation date proves a refund', async () => {
    mockHistory([REFUNDED_PURCHASE]);
    expect(await createBilling().getEntitlement()).toEqual({ ...NOT_OWNED, reason: 'revoked' });
  });

  test('a new purchase outweighs an earlier refund', async () => {
    mockHistory([REFUNDED_PURCHASE, PURCHASE]);
    expect(await createBilling().getEntitlement()).toEqual(PURCHASED);
  });

  test.each([
    ['Production', '1.9', '1.10', 'legacy'],
    ['Production', '1.10', '1.10', 'legacy'],
    ['Production', '1.10.1', '1.10', 'none'],
    ['Sandbox', '1.0', '1.10', 'none'],
    ['Production', '1.0', null, 'none'],
  ])(
    'a %s download of build %s with the cut-off %p has the source %s',
    async (environment, originalAppVersion, cutOff, expected) => {
      Iap.getAppTransactionIOS.mockResolvedValue({ environment, originalAppVersion });
      expect((await createBilling(cutOff).getEntitlement()).source).toBe(expected);
    },
  );

  test('restricted purchases reject with their own code', async () => {
    Iap.initConnection.mockResolvedValue(false);
    await expect(createBilling().buy()).rejects.toMatchObject({ code: 'iap-not-available' });
  });
});

describe('Google Play', () => {
  beforeEach(() => mockStore('android'));

  test('a slow payment is pending and is not acknowledged', async () => {
    Iap.requestPurchase.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);
    expect(await createBilling().buy()).toEqual({ ...NOT_OWNED, reason: 'pending' });
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'a purchase with isAcknowledgedAndroid %p is acknowledged %d more times',
    async (isAcknowledgedAndroid, expected) => {
      Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid }]);
      await createBilling().getEntitlement();
      expect(Iap.finishTransaction).toHaveBeenCalledTimes(expected);
    },
  );

  test('a product stub with no price counts as unavailable', async () => {
    Iap.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, displayPrice: '' }]);
    await expect(createBilling().buy()).rejects.toThrow(/no displayPrice/);
  });

  test('the iOS-only app transaction is never read', async () => {
    await createBilling('1.10').getEntitlement();
    expect(Iap.getAppTransactionIOS).not.toHaveBeenCalled();
  });
});
