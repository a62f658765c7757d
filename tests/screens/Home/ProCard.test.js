import { screen } from '@testing-library/react-native';
import { createTestStore } from '../../../dev/standIns/testStore';
import {
  RESTRICTED_ERROR_CODE,
  REVOKED_ENTITLEMENT,
} from '../../../src/constants/billing.constants';
import { launchApp, launchWithJournal, pressButton } from '../../support/appDriver';
import { dumpTables, PRO_SETTINGS } from '../../support/testJournal';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try again later';

const launchWithStore = (options, overrides) =>
  launchApp({ billing: { ...createTestStore(options), ...overrides } });

const createPendingPromise = () => new Promise(() => {});

test.each([
  ['legacy', /before it was free/],
  ['family', /by your family/],
])('a %s owner gets Pro with no tap', async (owner, message) => {
  await launchWithStore({ owner });
  expect(screen.getByText(message)).toBeVisible();
});

test.each(['Buy', 'Restore'])(
  '%s with an unreachable store shows the message and changes nothing',
  async (name) => {
    const { billing, connection } = await launchApp();
    const expectedTables = dumpTables(connection);
    billing.setMode('fail');
    await pressButton(name);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    expect(dumpTables(connection)).toEqual(expectedTables);
  },
);

test('restricted purchases are explained below the message', async () => {
  await launchWithStore({}, { buy: () => Promise.reject({ code: RESTRICTED_ERROR_CODE }) });
  await pressButton('Buy');
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    UNAVAILABLE_MESSAGE,
    'Purchases are restricted on this device.',
  ]);
});

test('a cancel shows no error', async () => {
  await launchWithStore({ mode: 'cancel' });
  await pressButton('Buy');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a slow store shows progress and disables both buttons', async () => {
  await launchWithStore({}, { buy: createPendingPromise });
  await pressButton('Buy');
  expect(screen.getByRole('button', { name: 'Buy', busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('a pending purchase awaits approval and unlocks when it arrives', async () => {
  let approvePurchase;
  await launchWithStore({
    mode: 'pending',
    waitForDelay: () => new Promise((resolve) => (approvePurchase = resolve)),
  });
  await pressButton('Buy');
  expect(screen.getByText(/awaiting approval/)).toBeVisible();
  approvePurchase();
  expect(await screen.findByText('Pro active')).toBeVisible();
});

test('Restore with nothing to restore says so', async () => {
  await launchApp();
  await pressButton('Restore');
  expect(screen.getByText(/^Nothing to restore/)).toBeVisible();
});

test('start-up does not wait for the store', async () => {
  await launchWithStore(
    {},
    { getEntitlement: createPendingPromise, getPrice: createPendingPromise },
  );
  expect(screen.getByText('One payment, never a subscription.')).toBeVisible();
});

test('a failed background check shows nothing', async () => {
  await launchWithStore({ mode: 'fail' });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an empty purchase list does not remove Pro', async () => {
  await launchWithJournal({ settings: PRO_SETTINGS });
  expect(screen.getByText('Pro active')).toBeVisible();
});

test('a refund removes Pro and no data', async () => {
  const billing = { ...createTestStore(), getEntitlement: async () => REVOKED_ENTITLEMENT };
  await launchWithJournal({ settings: PRO_SETTINGS, rounds: [{ totalScore: 90 }] }, { billing });
  expect(screen.getByRole('button', { name: 'Buy' })).toBeVisible();
  expect(screen.getByText('Oak Hollow · 90')).toBeVisible();
});
