import { screen } from '@testing-library/react-native';
import { createRange } from '../../../src/helpers/collection.helper';
import { pressButton, selectOption } from '../../support/appDriver';
import {
  chooseFile,
  confirmImport,
  importFile,
  joinLines,
  previewFile,
  selectTable,
} from '../../support/importFlows';

const selectRoundValues = (services, field) =>
  selectTable(services, 'rounds').map((round) => round[field]);

const createTotalsFile = (labels, ...rows) =>
  joinLines(`Date,Course,${labels}`, ...rows.map((row) => `2024-06-20,Heath,${row}`));

test('the hole count comes from its column, else the par, else the rating', async () => {
  const services = await importFile(
    createTotalsFile('Holes,Par,Rating,Score', '9,72,,66', ',36,70.2,67', ',,35.1,68', ',,56.4,62'),
  );

  expect(selectRoundValues(services, 'holeCount')).toEqual([9, 9, 9, 18]);
});

test('a hole count that rests on the score alone is stated', async () => {
  await previewFile(createTotalsFile('Score', '52', '88'));

  expect(screen.getByText('Taken as 9 holes, going by the score')).toBeVisible();
  expect(screen.getByText('Taken as 18 holes, going by the score')).toBeVisible();
});

test.each([
  ['71.3,160,18,88', null, /out of range$/],
  ['71.3,,18,88', null, /both a rating and a slope$/],
  ['71.3,125,9,44', 35.65, /is halved/],
])('the row "%s" is rated %s, and the preview says why', async (row, expectedRating, note) => {
  const services = await previewFile(createTotalsFile('Rating,Slope,Holes,Score', row));
  expect(screen.getByText(note)).toBeVisible();
  await confirmImport();

  expect(selectRoundValues(services, 'rating')).toEqual([expectedRating]);
});

test.each([
  ['2999-01-01,18,88', 'The date is in the future'],
  ['1850-01-01,18,88', 'The date is too long ago'],
  ['Easter,18,88', 'The date can’t be read'],
  ['2024-06-20,18,', 'No score'],
  ['2024-06-20,18,12', 'The total isn’t a possible score'],
  ['2024-06-20,12,60', 'A total for neither 9 nor 18 holes'],
])('the row "%s" is skipped: %s', async (row, reason) => {
  await previewFile(`Date,Holes,Score\n${row}`);

  expect(screen.getByText('Nothing to import')).toBeVisible();
  expect(screen.getByText(reason)).toBeVisible();
});

test('one date that can only be day first settles the others', async () => {
  const services = await importFile('Date,Score\n03/04/2024,88\n25/04/2024,90');

  expect(selectRoundValues(services, 'playedOn')).toEqual(['2024-04-03', '2024-04-25']);
});

test('only the chosen player’s rounds come in', async () => {
  const services = await previewFile(
    createTotalsFile('Player,Score', 'Player A,88', 'Player B,95', 'PLAYER A,90'),
  );
  await selectOption('Player A');
  await confirmImport();

  expect(selectRoundValues(services, 'totalScore')).toEqual([88, 90]);
});

test('the rounds of one import share their completion time', async () => {
  const services = await importFile(createTotalsFile('Score', ...createRange(80, 20)));

  expect([...new Set(selectRoundValues(services, 'completedAt'))]).toEqual([expect.any(Number)]);
});

test('a sheet with one more identical row adds one round', async () => {
  const services = await importFile(createTotalsFile('Score', '42', '88'));
  await chooseFile(services, createTotalsFile('Score', '42', '88', '42'));
  await pressButton('Import 1 round');

  expect(selectRoundValues(services, 'totalScore')).toEqual([42, 88, 42]);
});

test('a long preview shows its later rounds on request', async () => {
  await previewFile(createTotalsFile('Score', ...createRange(80, 20)));
  expect(screen.queryByText('Heath · 99')).toBeNull();
  await pressButton('Show more rounds');

  expect(screen.getByText('Heath · 99')).toBeVisible();
});
