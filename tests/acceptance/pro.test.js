// Check 12 needs an offline browser and is in tests/e2e/offline.spec.js.
import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, relaunchApp } from '../support/appDriver';

test('check 9: Export is locked without Pro and produces three CSV files after a purchase', async () => {
  const { files } = await launchApp();
  await openTab('Stats');
  await pressButton('Export');
  expect(screen.getByLabelText('Locked preview: Spreadsheet export')).toBeVisible();
  expect(files.textByFileName.size).toBe(0);

  await pressButton('Buy', 'Share rounds.csv', 'Share sessions.csv', 'Share shots.csv');
  expect([...files.textByFileName.keys()]).toEqual(['rounds.csv', 'sessions.csv', 'shots.csv']);
  expect(files.sharedFileNames).toEqual(['rounds.csv', 'sessions.csv', 'shots.csv']);
});

test('check 10: after a reinstall, Restore makes Pro active', async () => {
  const { billing } = await launchApp();
  await pressButton('Buy');

  // The store is down during the reinstall's launch, so only the tap can restore Pro.
  billing.setMode('fail');
  await relaunchApp({ billing });
  expect(screen.queryByText('Pro active')).toBeNull();

  billing.setMode('succeed');
  await pressButton('Restore');
  expect(screen.getByText('Pro active')).toBeVisible();
});
