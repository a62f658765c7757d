import { createRange } from '../../src/helpers/collection.helper';
import { addWeeks } from '../../src/helpers/week.helper';
import { getCurrentWeek } from '../../src/services/weeks.db.js';
import { createTestJournal } from '../support/testJournal';

test.each([15, 16, 17, 70])(
  'a streak of %d weeks is counted across page boundaries',
  async (weekCount) => {
    const sessions = createRange(1, weekCount).map((index) => ({
      playedOn: addWeeks('2027-01-04', -index),
      durationMin: 120,
    }));
    const { database } = await createTestJournal({ sessions });
    expect((await database.read((sql) => getCurrentWeek(sql, '2027-01-06'))).streakWeekCount).toBe(
      weekCount,
    );
  },
);
