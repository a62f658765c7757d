import { screen } from '@testing-library/react-native';
import { launchWithJournal, openTab, pressButton } from '../../support/appDriver';

const buildNines = (totals) =>
  totals.map((totalScore, index) => ({
    holeCount: 9,
    totalScore,
    playedOn: `2026-06-0${index + 1}`,
  }));

const openHandicap = async (rounds) => {
  await launchWithJournal({ rounds });
  await openTab('Rounds');
  await pressButton(/Handicap estimate/);
};

test('a golfer who plays only nines gets an estimate', async () => {
  await openHandicap(buildNines([42, 42, 45, 45, 48, 48]));
  expect(screen.getByText('10.0')).toBeVisible();
});

test('marks only the differentials that count', async () => {
  await openHandicap([90, 84, 87].map((totalScore) => ({ totalScore })));
  expect(screen.getByLabelText(/Counts/)).toHaveAccessibleName(/Gross 84, Adjusted 84, Diff. 12.0/);
});

test('an unpaired nine shows as waiting', async () => {
  await openHandicap(buildNines([40, 44, 50]));
  expect(screen.getByText('Waiting for a second nine')).toBeVisible();
  expect(screen.getByText('Oak Hollow · 50')).toBeVisible();
});

test('deleting a nine re-pairs the rest', async () => {
  await openHandicap(buildNines([40, 44, 50]));
  await pressButton(/Gross 84/, 'Delete round', 'Delete', /Handicap estimate/);
  expect(screen.getByLabelText(/Two nines, Gross 90/)).toBeVisible();
});

test('unrated, part-scored and unfinished rounds give no differential', async () => {
  await openHandicap([
    { rating: null, slope: null },
    { getHole: (number) => ({ score: number === 3 ? null : 5 }) },
    { completedAt: null },
  ]);
  expect(screen.getByText(/^Add 3 more rounds/)).toBeVisible();
});

test('an ineligible nine is skipped before pairing', async () => {
  const [first, second, third] = buildNines([40, 44, 50]);
  await openHandicap([first, { ...second, rating: null, slope: null }, third]);
  expect(screen.getByLabelText(/Two nines, Gross 90/)).toBeVisible();
});
