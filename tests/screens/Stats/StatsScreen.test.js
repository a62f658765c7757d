import { screen } from '@testing-library/react-native';
import { launchWithJournal, openTab, pressButton, selectOption } from '../../support/appDriver';
import { repeatItem } from '../../support/builders';
import { setClock } from '../../support/clock';
import { getDefaultClubId, PRO_SETTINGS } from '../../support/testJournal';

const PAR_ROUND = { getHole: () => ({ score: 4, tee: 'fairway' }) };

const openStats = async (journal) => {
  setClock('2027-01-06T12:00');
  await launchWithJournal(journal);
  await openTab('Stats');
};

const openProStats = (journal) => openStats({ ...journal, settings: PRO_SETTINGS });

describe('free stats', () => {
  test('cover only the last ten rounds', async () => {
    await openStats({ rounds: [...repeatItem(PAR_ROUND, 10), { playedOn: '2026-01-01' }] });
    expect(screen.getByText('Last 10 rounds')).toBeVisible();
    expect(screen.getByLabelText('Greens, 100%, 180 of 180')).toBeVisible();
  });

  test('are not lowered by an empty round', async () => {
    await openStats({ rounds: [PAR_ROUND, { getHole: () => ({ score: null, putts: null }) }] });
    expect(screen.getByLabelText('Fairways, 100%, 18 of 18')).toBeVisible();
  });

  test('count two nines as a round', async () => {
    await openStats({ rounds: repeatItem({ holeCount: 9 }, 2) });
    expect(screen.getByLabelText('Putts, 36.0, a round, 36 in 18 holes')).toBeVisible();
  });

  test('say what was left out', async () => {
    await openStats({ rounds: [PAR_ROUND, { totalScore: 90 }, { holeCount: 9 }] });
    expect(
      screen.getByText(/1 round with only a total and a nine waiting for a second/),
    ).toBeVisible();
  });
});

test('a locked preview gives away none of the golfer’s figures', async () => {
  await openStats({ rounds: [{ totalScore: 97 }] });
  expect(screen.getByLabelText('Locked preview: Score trend')).toBeVisible();
  expect([screen.queryByText(/97/), screen.queryByLabelText(/97/)]).toEqual([null, null]);
});

describe('Pro stats', () => {
  test('a lone nine never plots as a record low', async () => {
    await openProStats({ rounds: [{ totalScore: 90 }, { holeCount: 9, totalScore: 41 }] });
    expect(screen.getByLabelText('Strokes over 1 round: best 90, latest 90.')).toBeVisible();
  });

  test('the score trend names the selected round', async () => {
    await openProStats({ rounds: [{ course: 'Saltmarsh', totalScore: 95 }, {}] });
    await pressButton('Earlier round');
    expect(screen.getByText('Saltmarsh · 95')).toBeVisible();
  });

  test('putts are set beside the tour and the bogey golfer', async () => {
    await openProStats({
      sessions: [
        { type: 'putting', balls: [true, false].map((made) => ({ distanceFt: 4, made })) },
      ],
    });
    expect(screen.getByText('1 of 2 · tour 88% · bogey golfer 65%')).toBeVisible();
  });

  test('the practice mix splits minutes by type', async () => {
    await openProStats({
      sessions: [{ durationMin: 90 }, { type: 'bunker' }, { durationMin: null }],
    });
    expect(screen.getByLabelText('Full swing: 75% · 90 min. Bunker: 25% · 30 min')).toBeVisible();
  });

  test('minutes per week include empty weeks', async () => {
    await openProStats({
      sessions: [{ playedOn: '2026-12-22' }, { playedOn: '2027-01-05', durationMin: 45 }],
    });
    expect(screen.getByLabelText(/^Minutes per week.* 0, 30, 0, 45\.$/)).toBeVisible();
  });
});

describe('the shot pattern', () => {
  const buildShots = (clubName, shape) =>
    repeatItem({ clubId: getDefaultClubId(clubName), shape }, 20);

  beforeEach(() =>
    openProStats({
      sessions: [
        { playedOn: '2026-12-07', balls: buildShots('Driver', 'slice') },
        { playedOn: '2026-12-08', balls: buildShots('7-iron', 'draw') },
      ],
    }),
  );

  test('covers every shot by default', () => {
    expect(screen.getByText('Most shots draw or slice.')).toBeVisible();
  });

  test('is filtered by club', async () => {
    await pressButton('All clubs');
    await selectOption('Driver');
    expect(screen.getByText('Most shots slice.')).toBeVisible();
  });

  test('is filtered by period', async () => {
    await pressButton('All time');
    await selectOption('30 days');
    expect(screen.getByText('Most shots draw.')).toBeVisible();
  });
});

describe('Practise next', () => {
  // Every green is hit, so each three-putt adds one stroke and one putt to the round.
  const buildThreePuttRound = (threePuttCount, playedOn) => ({
    playedOn,
    getHole: (number) => (number <= threePuttCount ? { score: 5, putts: 3 } : { score: 4 }),
  });
  const POOR_PUTTER_JOURNAL = {
    rounds: [
      ...repeatItem(buildThreePuttRound(7, '2026-05-01'), 10),
      ...repeatItem(buildThreePuttRound(5, '2026-06-01'), 10),
    ],
    sessions: [
      { playedOn: '2027-01-02', durationMin: 90 },
      { playedOn: '2027-01-03', type: 'putting', durationMin: 10 },
      { type: 'putting' },
    ],
  };

  test('names the laggard with its practice share and its movement', async () => {
    await openProStats(POOR_PUTTER_JOURNAL);
    expect(screen.getByText('8.5 more putts a round than a typical 5.')).toBeVisible();
    expect(
      screen.getByText('It got 10% of your practice in the last eight weeks: 10 of 100 min.'),
    ).toBeVisible();
    expect(
      screen.getByText('Putts a round: 41.0 now, against 43.0 in the 10 rounds before.'),
    ).toBeVisible();
  });

  test('starts a fitting drill in one tap', async () => {
    await openProStats(POOR_PUTTER_JOURNAL);
    await pressButton('Start drill: Never Twice');
    expect(screen.getByText('0 of 30 balls')).toBeVisible();
  });

  test('asks for more rounds under three', async () => {
    await openProStats({ rounds: [{}, {}] });
    expect(screen.getByText(/^Score 1 more round hole by hole/)).toBeVisible();
  });

  test('asks for ratings when there is no estimate', async () => {
    await openProStats({ rounds: repeatItem({ rating: null, slope: null }, 3) });
    expect(screen.getByText(/^This needs your handicap estimate/)).toBeVisible();
  });
});
