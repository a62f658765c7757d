import { readFileSync } from 'node:fs';
import path from 'node:path';
import { JOURNAL_TABLES } from '../../src/constants/tables.constants';
import { launchApp, pressButton } from './appDriver';

export const readFixture = (fileName) =>
  readFileSync(path.join(__dirname, '../fixtures/imports', fileName), 'utf8');

export const joinLines = (...lines) => lines.join('\n');

export const createShotFile = (...rows) =>
  joinLines('Date,Club,Carry (yd)', ...rows.map((row) => `2024-06-20,${row}`));

/** Launches the app, opens the import screen and returns the app's services. */
export const openImport = async (overrides) => {
  const services = await launchApp(overrides);
  await pressButton('Settings', 'Import from CSV');
  return services;
};

export const chooseFile = async ({ files }, content, fileOverrides) => {
  files.offerFile('history.csv', content, fileOverrides);
  await pressButton(/^Choose (a|another) file$/);
};

export const confirmImport = () => pressButton(/^Import \d/);

/** Launches the app and ends on the preview of `content`. */
export const previewFile = async (content, overrides) => {
  const services = await openImport(overrides);
  await chooseFile(services, content);
  return services;
};

/** Launches the app, imports `content` and ends on the result. */
export const importFile = async (content, overrides) => {
  const services = await previewFile(content, overrides);
  await confirmImport();
  return services;
};

export const selectShots = ({ connection }) =>
  connection.selectRows(`
    SELECT shots.*, clubs.name AS club, playedOn, type
    FROM shots JOIN clubs ON clubs.id = clubId JOIN sessions ON sessions.id = sessionId
    ORDER BY shots.id`);

export const selectTable = ({ connection }, table) =>
  connection.selectRows(`SELECT * FROM ${table} ORDER BY 1`);

export const dumpJournal = (services) =>
  Object.fromEntries(JOURNAL_TABLES.map((table) => [table, selectTable(services, table)]));
