import { screen } from '@testing-library/react-native';
import { fillEmptyJournal } from '../../../dev/samples/sampleJournal';
import { createHoleLayout } from '../../../src/helpers/course.helper';
import { writeExportFiles } from '../../../src/services/export.service';
import { startRound } from '../../../src/services/rounds.db.js';
import { updateSettings } from '../../../src/services/settings.db.js';
import { importFile, previewFile, selectShots, selectTable } from '../../support/importFlows';
import { createMemoryFiles } from '../../support/memoryFiles';
import { createTestJournal } from '../../support/testJournal';

const BACK_NINE = {
  playedOn: '2024-06-20',
  course: '=Heath, "Old"',
  tees: '+1',
  rating: 35.65,
  slope: 125,
  holeCount: 9,
  firstHole: 10,
  totalScore: null,
};

let journal;
let exportedTexts;

beforeAll(async () => {
  journal = await createTestJournal();
  const files = createMemoryFiles();
  await fillEmptyJournal(journal.connection, 'season');
  await startRound(journal.database, BACK_NINE, createHoleLayout(BACK_NINE, { 10: 5 }));
  await startRound(journal.database, { ...BACK_NINE, totalScore: 47 }, []);
  await updateSettings(journal.database, { distanceUnit: 'm' });
  await writeExportFiles(journal.database, files, () => {});
  exportedTexts = Object.fromEntries(files.textByFileName);
});

const describeRounds = (services) =>
  selectTable(services, 'rounds').map(({ startedAt, completedAt, ...round }) => ({
    ...round,
    isFinished: completedAt !== null,
  }));

const describeCarries = (services) =>
  selectShots(services)
    .filter((shot) => shot.carryYd !== null)
    .map((shot) =>
      [shot.playedOn, shot.type, shot.club, shot.swing, shot.carryYd.toFixed(1)].join(),
    )
    .sort();

test('rounds.csv comes back with the same rounds and holes', async () => {
  const services = await importFile(exportedTexts['rounds.csv']);

  expect(describeRounds(services)).toEqual(describeRounds(journal));
  expect(selectTable(services, 'holes')).toEqual(selectTable(journal, 'holes'));
});

test('each carry of shots.csv keeps its practice type and swing length', async () => {
  const services = await importFile(exportedTexts['shots.csv']);

  expect(describeCarries(services)).toEqual(describeCarries(journal));
});

test.each(['rounds.csv', 'shots.csv'])('%s adds nothing to its own journal', async (fileName) => {
  await previewFile(exportedTexts[fileName], { connection: journal.connection });

  expect(await screen.findByText('Nothing new to import')).toBeVisible();
});
