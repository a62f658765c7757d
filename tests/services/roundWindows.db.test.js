import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { addDays } from '../../src/helpers/day.helper';
import { summarizeHandicap } from '../../src/helpers/handicap.helper';
import { selectRounds } from '../../src/services/roundQueries.db.js';
import { getHandicapSummary } from '../../src/services/roundWindows.db.js';
import { createTestJournal } from '../support/testJournal';

const roundArbitrary = record({
  holeCount: constantFrom(9, 9, 9, 9, 18),
  totalScore: integer({ min: 45, max: 100 }),
  playedOn: integer({ min: 0, max: 60 }).map((dayCount) => addDays('2026-01-01', dayCount)),
});

test('reading only the latest rounds gives the same estimate as reading them all', async () => {
  const checkWindow = async (rounds) => {
    const { database } = await createTestJournal({ rounds });
    const allRounds = await database.read((sql) => selectRounds(sql, ''));
    expect(await database.read(getHandicapSummary)).toEqual(summarizeHandicap(allRounds));
  };
  await assert(asyncProperty(array(roundArbitrary, { maxLength: 120, size: 'max' }), checkWindow), {
    numRuns: 30,
  });
});
