import { screen } from '@testing-library/react-native';
import { createRange } from '../../../src/helpers/collection.helper';
import {
  chooseFile,
  confirmImport,
  importFile,
  joinLines,
  previewFile,
  readFixture,
  selectTable,
} from '../../support/importFlows';

const BACK_NINE = readFixture('rounds-row-per-hole.csv');
const BACK_NINE_PARS = [4, 3, 5, 4, 4, 4, 3, 5, 4];

const selectHoleValues = (services, field) =>
  selectTable(services, 'holes').map((hole) => hole[field]);

describe('a row for each hole', () => {
  const HEADER = 'Date,Course,Round score,Hole,Par,Score';
  const createRows = (firstHole, holeCount, roundScore = '') =>
    createRange(firstHole, holeCount).map((hole) => `2024-06-20,Heath,${roundScore},${hole},4,5`);

  test('holes 10 to 18 are a back nine', async () => {
    const services = await importFile(BACK_NINE);

    expect(selectTable(services, 'rounds')).toMatchObject([
      { course: 'Heath', tees: 'White', rating: 35.5, slope: 125, holeCount: 9, firstHole: 10 },
    ]);
  });

  test('what the file lacks stays unknown', async () => {
    const services = await importFile(BACK_NINE);

    expect(selectTable(services, 'holes')[5]).toMatchObject({
      score: 5,
      putts: null,
      tee: null,
      penalties: null,
      greensideBunker: null,
    });
  });

  test('a missed fairway has a side only where the file gives one', async () => {
    const services = await importFile(BACK_NINE);

    expect(selectHoleValues(services, 'tee').slice(2, 5)).toEqual(['missed', 'left', 'right']);
  });

  test('an unchecked fairway on a par 3 is not reported as impossible', async () => {
    await previewFile(joinLines('Date,Hole,Par,Score,FIR', '2024-06-20,1,3,4,FALSE'));

    expect(screen.getByRole('button', { name: 'Import 1 round' })).toBeVisible();
    expect(screen.queryByText(/^An impossible/)).toBeNull();
  });

  test('impossible putts are left blank, and the preview says where', async () => {
    const services = await previewFile(BACK_NINE.replace('3,3,No,2', '3,3,No,7'));
    expect(screen.getByText('Row 3: “7”')).toBeVisible();
    await confirmImport();

    expect(selectTable(services, 'holes')[1]).toMatchObject({ score: 3, putts: null });
  });

  test.each([
    ['the same nine twice', [...createRows(1, 9), ...createRows(1, 9)]],
    ['nines with their own totals', [...createRows(1, 9, 45), ...createRows(10, 9, 46)]],
  ])('%s on one day stay two rounds', async (_, rows) => {
    const services = await importFile(joinLines(HEADER, ...rows));

    expect(selectTable(services, 'rounds')).toMatchObject([{ holeCount: 9 }, { holeCount: 9 }]);
  });

  test('a round that stopped early keeps its scored holes', async () => {
    const services = await importFile(joinLines(HEADER, ...createRows(1, 16)));

    expect(selectHoleValues(services, 'score')).toEqual([...Array(16).fill(5), null, null]);
  });

  test('a round named on its first hole only is one round', async () => {
    const laterRows = createRange(2, 8).map((hole) => `,,,${hole},4,5`);
    const services = await importFile(joinLines(HEADER, ...createRows(1, 1), ...laterRows));

    expect(selectHoleValues(services, 'score')).toEqual(Array(9).fill(5));
  });
});

describe('a row for each shot', () => {
  const createRows = (score) =>
    createRange(1, 9).flatMap((hole) =>
      [1, 2].map((shot) => `2024-06-20,${hole},4,${shot},${score}`),
    );

  test('a hole score repeated on each shot counts once', async () => {
    const services = await importFile(joinLines('Date,Hole,Par,Stroke,Score', ...createRows(5)));

    expect(selectHoleValues(services, 'score')).toEqual(Array(9).fill(5));
  });

  test('a total repeated on each shot counts once for each round', async () => {
    const services = await importFile(
      joinLines('Date,Hole,Par,Shot,Total score', ...createRows(45), ...createRows(45)),
    );

    expect(selectTable(services, 'rounds')).toMatchObject([{ totalScore: 45 }, { totalScore: 45 }]);
  });

  test('a total for seven holes is not taken as a nine', async () => {
    await previewFile(joinLines('Date,Hole,Par,Shot,Total score', ...createRows(35).slice(0, 14)));

    expect(screen.getByText('A total for neither 9 nor 18 holes')).toBeVisible();
  });
});

describe('a column for each hole', () => {
  const HEADER = `Date,Course,Nine,${createRange(1, 9)}`;
  const ROW = '2024-07-01,HEATH,Back,5,4,6,5,5,5,4,6,5';

  test('scores with no pars come in as a total', async () => {
    const services = await previewFile(joinLines(HEADER, ROW));
    expect(screen.getByText(/^Comes in as a total/)).toBeVisible();
    await confirmImport();

    expect(selectTable(services, 'rounds')).toMatchObject([{ totalScore: 45, firstHole: 10 }]);
  });

  test('a saved course supplies the pars', async () => {
    const services = await importFile(BACK_NINE);
    await chooseFile(services, joinLines(HEADER, ROW));
    await confirmImport();

    expect(selectHoleValues(services, 'par').slice(9)).toEqual(BACK_NINE_PARS);
  });

  test('a row labelled Par supplies the pars', async () => {
    const services = await importFile(joinLines(HEADER, `Par,,,${BACK_NINE_PARS}`, ROW));

    expect(selectHoleValues(services, 'par')).toEqual(BACK_NINE_PARS);
  });

  test('a round imported as a total is recognised once its pars are known', async () => {
    const services = await importFile(joinLines(HEADER, ROW));
    await chooseFile(services, joinLines(HEADER, `Par,,,${BACK_NINE_PARS}`, ROW));

    expect(screen.getByText('Nothing new to import')).toBeVisible();
  });
});
