import { screen } from '@testing-library/react-native';
import {
  launchApp,
  launchWithJournal,
  openTab,
  pressButton,
  relaunchApp,
  selectOption,
  toggleCheckbox,
} from '../../support/appDriver';
import { scoreHoles, startRound } from '../../support/roundFlows';
import { selectColumn } from '../../support/testJournal';

describe('scoring', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp();
    await startRound();
  });

  test('three birdies and a bogey with one hole blank read −2', async () => {
    await scoreHoles([3, 3, null, 3, 5]);
    expect(screen.getByText('−2')).toBeVisible();
    expect(screen.getByText('14 through 4')).toBeVisible();
  });

  test('passing a hole records nothing', async () => {
    await pressButton('Next hole');
    expect(
      selectColumn(
        services.connection,
        'SELECT id FROM holes WHERE coalesce(score, putts, tee) IS NOT NULL',
      ),
    ).toEqual([]);
  });

  test('a relaunch on hole 11 resumes there', async () => {
    await openTab(/^Hole 11,/);
    await relaunchApp(services);
    await pressButton('Resume');
    expect(screen.getByText('Hole 11')).toBeVisible();
  });

  test('too many putts are refused with the range', async () => {
    await selectOption('Score 3', 'Putts 3');
    expect(screen.getByText('This score allows 0 to 2 putts')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Putts 3' })).not.toBeChecked();
  });

  test('an unusual score comes from the sheet', async () => {
    await pressButton('Other score');
    await selectOption('Score 12');
    expect(screen.getByText('12 through 1')).toBeVisible();
  });

  test('a par 3 has no tee shot', async () => {
    await pressButton('Par 4');
    await selectOption('Par 3');
    expect(screen.getByText('n/a on a par 3')).toBeVisible();
  });

  test('Undo returns to the hole and restores the value before the tap', async () => {
    await selectOption('Score 5', 'Score 6');
    await pressButton('Next hole', 'Undo');
    expect(screen.getByRole('tab', { name: 'Hole 1, score 5' })).toBeSelected();
  });

  test('a second tap on Picked up brings back the score and putts', async () => {
    await selectOption('Score 6', 'Putts 2');
    await toggleCheckbox('Picked up');
    await toggleCheckbox('Picked up');
    await pressButton('Card');
    expect(screen.getByLabelText('Hole 1, par 4, score 6, putts 2')).toBeVisible();
  });

  test('Undo takes back everything that Picked up changed', async () => {
    await selectOption('Score 5', 'Putts 2');
    await toggleCheckbox('Picked up');
    await pressButton('Undo', 'Card');
    expect(screen.getByLabelText('Hole 1, par 4, score 5, putts 2')).toBeVisible();
  });
});

describe('finishing with blank holes', () => {
  const finishRound = async (isBlank) => {
    const getHole = (number) => (isBlank(number) ? { score: null, putts: null } : {});
    const services = await launchWithJournal({
      rounds: [{ completedAt: null, rating: 71.3, getHole }],
    });
    await pressButton('Resume', 'Card', 'Finish');
    return services;
  };

  test('names holes 7 and 12 and leads back to them', async () => {
    await finishRound((number) => number === 7 || number === 12);
    expect(screen.getByText('No score on holes 7 and 12')).toBeVisible();
    await pressButton('Go to hole 7');
    expect(screen.getByText('Hole 7')).toBeVisible();
  });

  test('keeps the round and says why it has no differential', async () => {
    await finishRound((number) => number === 7);
    await pressButton('Finish anyway');
    expect(screen.getByText('No differential: no score on hole 7.')).toBeVisible();
  });

  test('can keep a whole nine, with half the rating', async () => {
    const { connection } = await finishRound((number) => number > 9);
    await pressButton('Keep as front nine');
    expect(connection.selectRows('SELECT holeCount, rating FROM rounds')).toEqual([
      { holeCount: 9, rating: 35.65 },
    ]);
  });
});

describe('correcting a finished round', () => {
  beforeEach(async () => {
    await launchWithJournal({ rounds: [{}] });
    await pressButton(/^Oak Hollow/, /^Hole 12,/);
    await selectOption('Score 3');
    await pressButton('Card');
  });

  test('updates the card', () => {
    expect(screen.getByLabelText('In, par 36, score 43, putts 18')).toBeVisible();
    expect(screen.getByLabelText('Total, par 72, score 88, putts 36')).toBeVisible();
  });

  test('cannot be undone from a later visit', async () => {
    await pressButton(/^Hole 1,/, 'Undo');
    expect(screen.getByRole('tab', { name: 'Hole 12, score 3' })).toBeVisible();
  });
});
