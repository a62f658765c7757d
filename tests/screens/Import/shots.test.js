import { screen } from '@testing-library/react-native';
import { fillField, launchApp, pressButton, selectOption } from '../../support/appDriver';
import {
  chooseFile,
  confirmImport,
  createShotFile,
  importFile,
  previewFile,
  readFixture,
  selectShots,
  selectTable,
} from '../../support/importFlows';

const TIMED_SHOTS = readFixture('shots-units-row.csv');

test('Home leads to the import, and the imported carries fill the yardage book', async () => {
  const services = await launchApp();
  await pressButton(/^Bring your history/);
  await chooseFile(services, createShotFile('7i,150', '7 Iron,152', 'I7,157'));
  await pressButton('Import 3 shots', 'See your yardage book');

  expect(screen.getByRole('button', { name: /^7-iron.*153/ })).toBeVisible();
});

test('shots keep their club, carry and shape, and get no strike', async () => {
  const services = await importFile(TIMED_SHOTS);

  expect(selectShots(services)).toMatchObject([
    { club: '7-iron', carryYd: expect.closeTo(150), shape: 'draw', strike: null },
    { club: '7-iron', carryYd: expect.closeTo(140), shape: null, strike: null },
    { club: '3-iron', carryYd: expect.closeTo(200), shape: 'straight', strike: null },
  ]);
});

test('each day is one session, with minutes only where the shots have times', async () => {
  const services = await importFile(`${TIMED_SHOTS}2024-06-21,,7 Iron,,,140\n2024-06-21,,PW,,,99`);

  expect(selectTable(services, 'sessions')).toMatchObject([
    { playedOn: '2024-06-20', durationMin: 25, complete: 1 },
    { playedOn: '2024-06-21', durationMin: null, complete: 1 },
  ]);
});

test('the preview gives the reason and the row numbers of skipped rows', async () => {
  await previewFile(createShotFile('7i,150', '7i,-', '7i,', '7i,far', ',140', 'd,401'));

  for (const text of [
    'No carry',
    'Rows 3–4',
    'Row 5: “far”',
    'No club',
    'The carry is over 400 yd',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

describe('questions', () => {
  test('a file with no unit waits for the answer', async () => {
    const services = await previewFile('Date,Club,Carry\n2024-06-20,7i,137.16');
    expect(screen.getByRole('button', { name: '1 question to answer' })).toBeDisabled();

    await selectOption('Metres');
    await confirmImport();

    expect(selectShots(services)[0].carryYd).toBeCloseTo(150);
  });

  test.each([
    ['no date', 'Club,Carry (yd)\n7i,150'],
    ['no readable date', 'Day,Club,Carry (yd)\nMonday,7i,150'],
  ])('a file with %s takes the one that is entered', async (_, content) => {
    const services = await previewFile(content);
    await pressButton(/^Enter the date/);
    await fillField('Date', '5 May 2024');
    await pressButton('Save');
    await confirmImport();

    expect(selectShots(services)[0].playedOn).toBe('2024-05-05');
  });

  test.each([
    ['Day first', '2024-04-03'],
    ['Month first', '2024-03-04'],
  ])('an ambiguous date in the title follows the answer "%s"', async (answer, expectedDay) => {
    const services = await previewFile('Range 03/04/2024\nClub,Carry (yd)\n7i,150');
    await selectOption(answer);
    await confirmImport();

    expect(selectShots(services)[0].playedOn).toBe(expectedDay);
  });
});

describe('duplicates', () => {
  test('the same file has nothing new the second time', async () => {
    const services = await importFile(TIMED_SHOTS);
    await chooseFile(services, TIMED_SHOTS);

    expect(screen.getByText('3 shots already in your journal')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('equal shots are matched one for one', async () => {
    const services = await importFile(createShotFile('7i,150', '7i,150'));
    await chooseFile(services, createShotFile('7i,150', '7i,150', '7i,150'));

    expect(screen.getByText('1 shot to import')).toBeVisible();
  });

  test('a longer file extends the session that was imported for that day', async () => {
    const services = await importFile(TIMED_SHOTS);
    await chooseFile(services, `${TIMED_SHOTS}2024-06-20 18:40:05,,7 Iron,,,140`);
    await pressButton('Import 1 shot');

    expect(selectTable(services, 'sessions')).toMatchObject([{ durationMin: 40 }]);
    expect(selectShots(services)).toHaveLength(4);
  });
});
