import { screen } from '@testing-library/react-native';
import { fillFields, launchApp, openTab, pressButton } from '../support/appDriver';
import { recordSession } from '../support/practiceFlows';

test('check 8: carries of 150, 140 and 137 flag an overlap between 140 and 137', async () => {
  await launchApp();
  await openTab('Yardage');
  await pressButton('Edit distances');
  await fillFields({ '7-iron carry': '150', '8-iron carry': '140', '9-iron carry': '137' });
  await pressButton('Save');

  expect(screen.getByText('Overlap: 3 yd apart')).toBeVisible();
  expect(screen.getByLabelText(/^Gapping chart/)).toHaveAccessibleName(
    'Gapping chart. 7-iron 150 yd. 8-iron 140 yd. 9-iron 137 yd, against 8-iron: Overlap: 3 yd apart',
  );
});

test('check 11: sessions of 60 and 70 minutes show 130/120 and raise the streak by 1', async () => {
  await launchApp();
  expect(screen.getByText('No streak yet')).toBeVisible();

  await recordSession('Full swing', { 'Duration (min)': '60' });
  await recordSession('Putting', { 'Duration (min)': '70' });
  await openTab('Home');

  expect(screen.getByText('130/120 min')).toBeVisible();
  expect(screen.getByText('1-week streak')).toBeVisible();
});
