import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  double,
  integer,
  oneof,
  option,
  record,
  string,
} from 'fast-check';
import { fillEmptyJournal } from '../../dev/samples/sampleJournal';
import { openBackup } from '../../src/services/backupFormat.service';
import { restoreBackup, writeBackupFile } from '../../src/services/backup.service';
import { saveClubSelection } from '../../src/services/clubSelections.db.js';
import { insertSession } from '../../src/services/sessions.db.js';
import { saveWeeklyTarget } from '../../src/services/weeks.db.js';
import { createMemoryFiles } from '../support/memoryFiles';
import { createTestJournal, dumpTables } from '../support/testJournal';

const textArbitrary = string({ unit: 'grapheme', maxLength: 12 }).map((text) => `${text}\n"`);

const createDistanceArbitrary = (max) => double({ min: 1, max, noNaN: true });

const createSessionArbitrary = (type, ballShape) =>
  record({
    type: constant(type),
    notes: textArbitrary,
    durationMin: option(integer({ min: 1, max: 720 })),
    balls: array(record(ballShape)),
  });

const journalArbitrary = record({
  sessions: array(
    oneof(
      createSessionArbitrary('wedges', {
        clubId: option(integer({ min: 1, max: 13 })),
        onTarget: option(boolean()),
        carryYd: option(createDistanceArbitrary(400)),
      }),
      createSessionArbitrary('putting', {
        distanceFt: createDistanceArbitrary(60),
        made: boolean(),
      }),
    ),
  ),
  rounds: array(
    record({
      course: textArbitrary,
      holeCount: constantFrom(9, 18),
      rating: constant(71.3),
      totalScore: constantFrom(null, 60),
      completedAt: constantFrom(null, 5),
    }),
  ),
  clubs: record({ Driver: record({ carryYd: createDistanceArbitrary(400), retired: boolean() }) }),
  settings: record({ distanceUnit: constantFrom('yd', 'm'), puttUnit: constantFrom('ft', 'm') }),
});

const ignoreProgress = () => {};

/**
 * Backs up `database`, restores the file over another journal and returns that journal's tables.
 */
const copyThroughBackup = async (database) => {
  const files = createMemoryFiles();
  const text = files.textByFileName.get(await writeBackupFile(database, files, ignoreProgress));
  const destination = await createTestJournal({
    sessions: [{ balls: [{ strike: 'poor' }] }],
    rounds: [{}],
  });
  await restoreBackup(
    destination.database,
    openBackup(new Uint8Array(Buffer.from(text))),
    ignoreProgress,
  );
  return dumpTables(destination.connection);
};

test('backup then restore gives the same journal', async () => {
  const checkRoundTrip = async (journal) => {
    const { connection, database } = await createTestJournal(journal);
    expect(await copyThroughBackup(database)).toEqual(dumpTables(connection));
  };
  await assert(asyncProperty(journalArbitrary, checkRoundTrip), { numRuns: 25 });
});

test('a season with drills, goals, targets and an unfinished session comes back whole', async () => {
  const { connection, database } = await createTestJournal();
  await fillEmptyJournal(connection, 'season');
  await saveWeeklyTarget(database, 90, '2027-01-06');
  await saveClubSelection(database, {
    clubId: 1,
    practiceType: 'full_swing',
    targetText: 'Flag',
    targetYd: null,
  });
  await insertSession(database, { type: 'bunker' });
  expect(await copyThroughBackup(database)).toEqual(dumpTables(connection));
});
