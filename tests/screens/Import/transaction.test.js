import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, waitForIdle } from '../../support/appDriver';
import {
  chooseFile,
  confirmImport,
  dumpJournal,
  importFile,
  previewFile,
  readFixture,
  selectShots,
  selectTable,
} from '../../support/importFlows';

const SHOTS = readFixture('shots-units-row.csv');
const ROUND = readFixture('rounds-row-per-hole.csv');

// The second file of shots extends a session, starts another and adds a club.
const SCENARIOS = [
  {
    table: 'shots',
    firstFile: SHOTS,
    secondFile: `${SHOTS}2024-06-20 18:40:05,,7 Wood,,,190\n2024-06-21,,PW,,,99`,
    expectedRowCount: 5,
  },
  {
    table: 'rounds',
    firstFile: ROUND,
    secondFile: ROUND.replaceAll('06-20', '06-21'),
    expectedRowCount: 2,
  },
];

const failStatement = (connection, failingIndex) => {
  let statementIndex = -1;
  connection.shouldFail = () => {
    statementIndex += 1;
    return statementIndex === failingIndex;
  };
};

/** Presses a button, then Retry, failing one statement later each time until the write succeeds. */
const dumpAfterEachFailure = async (services, buttonName) => {
  const dumps = [];
  failStatement(services.connection, 0);
  await pressButton(buttonName);
  while (screen.queryByRole('alert')) {
    dumps.push(dumpJournal(services));
    failStatement(services.connection, dumps.length);
    await pressButton('Retry');
  }
  return dumps;
};

describe.each(SCENARIOS)('$table', ({ table, firstFile, secondFile, expectedRowCount }) => {
  const previewSecondFile = async () => {
    const services = await importFile(firstFile);
    await chooseFile(services, secondFile);
    return services;
  };

  test('an import that fails at any statement changes nothing, and Retry writes once', async () => {
    const services = await previewSecondFile();
    const journalBefore = dumpJournal(services);
    const dumps = await dumpAfterEachFailure(services, /^Import \d/);

    expect(dumps.length).toBeGreaterThan(5);
    for (const dump of dumps) expect(dump).toEqual(journalBefore);
    expect(selectTable(services, table)).toHaveLength(expectedRowCount);
  });

  test('an undo that fails at any statement changes nothing', async () => {
    const services = await previewSecondFile();
    await confirmImport();
    const importedJournal = dumpJournal(services);
    const dumps = await dumpAfterEachFailure(services, 'Undo import');

    expect(dumps.length).toBeGreaterThan(5);
    for (const dump of dumps) expect(dump).toEqual(importedJournal);
    expect(screen.getByText('Import undone')).toBeVisible();
  });

  test('undo restores the journal exactly', async () => {
    const services = await previewSecondFile();
    const journalBefore = dumpJournal(services);
    await confirmImport();
    await pressButton('Undo import');

    expect(dumpJournal(services)).toEqual(journalBefore);
  });
});

test('a double tap imports once', async () => {
  const services = await previewFile(SHOTS);
  const button = screen.getByRole('button', { name: 'Import 3 shots' });
  // One act() delivers both taps before the screen renders the first.
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForIdle();

  expect(selectShots(services)).toHaveLength(3);
});
