import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, selectOption, toggleCheckbox } from '../support/appDriver';
import { recordTotal, startRound } from '../support/roundFlows';

test('check 5: a par 4 with score 4 and 2 putts shows GIR yes and three-putt no', async () => {
  await launchApp();
  await startRound();
  await selectOption('Score 4', 'Putts 2');

  expect(screen.getByRole('checkbox', { name: 'Greenside bunker' })).not.toBeChecked();
  expect(screen.getByText('GIR: yes')).toBeVisible();
  expect(screen.getByText('Three-putt: no')).toBeVisible();
});

test('check 6: score 4, 1 putt and a bunker is no GIR, a scramble and a sand save', async () => {
  await launchApp();
  await startRound();
  await selectOption('Score 4', 'Putts 1');
  await toggleCheckbox('Greenside bunker');
  expect(screen.getByText('GIR: no')).toBeVisible();

  await pressButton('Card');
  expect(screen.getByLabelText('Scrambling, 100%, 1 of 1')).toBeVisible();
  expect(screen.getByLabelText('Sand saves, 100%, 1 of 1')).toBeVisible();
});

test('check 7: differentials of 12.0, 15.0 and 18.0 give an estimate of 10.0', async () => {
  await launchApp();
  await recordTotal(84);
  await recordTotal(87);
  expect(screen.getByText('Need 3 rounds')).toBeVisible();

  await recordTotal(90);
  expect(screen.getByText('10.0')).toBeVisible();
});
