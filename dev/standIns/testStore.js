import { CANCELLED_ENTITLEMENT, PENDING_ENTITLEMENT } from '../../src/constants/billing.constants';

export const STORE_MODES = ['succeed', 'fail', 'cancel', 'delay', 'pending'];
export const STORE_OWNERS = ['none', 'purchase', 'legacy', 'family'];

const OWNER_KEY = 'testStoreOwner';
const DELAY_MS = 4000;
const TEST_PRICE = '$14.99';

const createMemoryStorage = () => {
  const items = new Map();
  return { getItem: (key) => items.get(key), setItem: (key, value) => items.set(key, value) };
};

/**
 * A stand-in for the Billing interface. Like a real store, it keeps the account's purchase in
 * `storage`, apart from the journal. `waitForDelay` times each answer in `delay` mode and the
 * approval in `pending` mode.
 */
export const createTestStore = ({
  mode: initialMode = 'succeed',
  owner,
  storage = createMemoryStorage(),
  isOnline = () => true,
  waitForDelay = () => new Promise((resolve) => setTimeout(resolve, DELAY_MS)),
} = {}) => {
  const subscribers = new Set();
  let mode = initialMode;

  const readEntitlement = () => {
    const source = storage.getItem(OWNER_KEY) ?? 'none';
    return { active: source !== 'none', source };
  };

  const setOwner = (source) => storage.setItem(OWNER_KEY, source);

  const contactStore = async () => {
    if (mode === 'delay') await waitForDelay();
    if (mode === 'fail' || !isOnline()) {
      throw new Error(`Test store is unreachable (mode "${mode}")`);
    }
  };

  const getEntitlement = () => contactStore().then(readEntitlement);

  const approvePurchase = () => {
    setOwner('purchase');
    subscribers.forEach((subscriber) => subscriber(readEntitlement()));
  };

  const buy = async () => {
    const entitlement = await getEntitlement();
    if (mode === 'cancel') return CANCELLED_ENTITLEMENT;
    if (entitlement.active) return entitlement;
    if (mode === 'pending') {
      waitForDelay().then(approvePurchase);
      return PENDING_ENTITLEMENT;
    }
    setOwner('purchase');
    return readEntitlement();
  };

  if (owner) setOwner(owner);

  return {
    getEntitlement,
    buy,
    restore: getEntitlement,
    getPrice: () => contactStore().then(() => TEST_PRICE),
    subscribe: (subscriber) => {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },
    setOwner,
    setMode: (nextMode) => {
      mode = nextMode;
    },
  };
};
