import { screen } from '@testing-library/react-native';
import { writeBackupFile } from '../../../src/services/backup.service';
import { launchApp, launchWithJournal, pressButton } from '../../support/appDriver';
import { setClock } from '../../support/clock';
import { createMemoryFiles } from '../../support/memoryFiles';
import {
  createTestJournal,
  dumpTables,
  PRO_SETTINGS,
  selectColumn,
} from '../../support/testJournal';

const BACKED_UP_JOURNAL = {
  sessions: [{ notes: 'From the backup', balls: [{ carryYd: 151 }] }],
  rounds: [{}],
};
const CURRENT_JOURNAL = { sessions: [{ notes: 'On the phone' }, {}] };

const createBackupText = async (journal = BACKED_UP_JOURNAL) => {
  const { database } = await createTestJournal(journal);
  const files = createMemoryFiles();
  return files.textByFileName.get(await writeBackupFile(database, files, () => {}));
};

const pickBackup = async (content, { journal = CURRENT_JOURNAL, fileOverrides } = {}) => {
  const services = await launchWithJournal(journal);
  services.files.offerFile('backup.jsonl', content, fileOverrides);
  await pressButton('Settings', /^Journal backup/, 'Load a backup');
  return services;
};

test('a backup is shared and Settings shows when it was made', async () => {
  setClock('2027-01-06T12:00');
  const { files } = await launchApp();
  await pressButton('Settings', /^Journal backup/, 'Back up now', 'Back');
  expect(files.sharedFileNames).toEqual(['strikebook-backup-2027-01-06.jsonl']);
  expect(screen.getByText('Last backup made 6 Jan 2027')).toBeVisible();
});

test('the preview shows what the file holds beside what it replaces', async () => {
  await pickBackup(await createBackupText());
  expect(screen.getByLabelText('Sessions, Now 2, Backup 1')).toBeVisible();
});

test('confirming replaces the journal', async () => {
  const { connection } = await pickBackup(await createBackupText());
  await pressButton('Replace my journal');
  expect(selectColumn(connection, 'SELECT notes FROM sessions')).toEqual(['From the backup']);
});

test('a backup with a byte order mark and Windows line ends still loads', async () => {
  await pickBackup(`\ufeff${(await createBackupText()).replaceAll('\n', '\r\n')}\r\n`);
  await pressButton('Replace my journal');
  expect(screen.getByText('Your backup is loaded')).toBeVisible();
});

test.each([
  ['grant', { settings: PRO_SETTINGS }, {}, 0],
  ['remove', {}, { settings: PRO_SETTINGS }, 1],
])('a backup does not %s Pro', async (_, backedUpJournal, journal, expected) => {
  const { connection } = await pickBackup(await createBackupText(backedUpJournal), { journal });
  await pressButton('Replace my journal', 'Go to Home');
  expect(selectColumn(connection, 'SELECT proUnlocked FROM settings')).toEqual([expected]);
});

test.each([
  ['a truncated', (text) => text.slice(0, -200), /its end is missing/],
  ['a foreign', () => '{"name":"something else"}', 'This file isn’t a Strikebook backup.'],
  ['an empty', () => '', 'This file isn’t a Strikebook backup.'],
  ['a newer', (text) => text.replace('"version":1', '"version":2'), /newer version of Strikebook/],
])('%s file is refused with its cause', async (_, corrupt, message) => {
  await pickBackup(corrupt(await createBackupText()));
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Replace my journal' })).toBeNull();
});

test.each([
  [
    'an impossible value',
    (text) => text.replace(',151,', ',999,'),
    /one of the shots on line \d+ has an impossible value/,
  ],
  [
    'an unreadable line',
    (text) => text.replace('{"table":"holes"', '{"tab'),
    /line \d+ can’t be read/,
  ],
  [
    'a missing parent',
    (text) => text.replace(/\{"table":"sessions".*\n/, ''),
    /belongs to one that is missing/,
  ],
  [
    'a missing page',
    (text) => text.replace(/\{"table":"shots".*\n/, ''),
    /some of its entries are missing/,
  ],
])('%s is named and leaves the journal untouched', async (_, corrupt, message) => {
  const { connection } = await pickBackup(corrupt(await createBackupText()));
  const expectedTables = dumpTables(connection);
  await pressButton('Replace my journal');
  expect(screen.getByText(message)).toBeVisible();
  expect(dumpTables(connection)).toEqual(expectedTables);
});

test('a file past the size limit is refused before it is read', async () => {
  const readBytes = jest.fn();
  await pickBackup('', { fileOverrides: { size: 151_000_000, readBytes } });
  expect(screen.getByText(/it is 151 MB, and the limit is 150 MB/)).toBeVisible();
  expect(readBytes).not.toHaveBeenCalled();
});
