import { ALL_TABLES, TABLES } from '../../src/constants/tables.constants';
import { createRange } from '../../src/helpers/collection.helper';
import {
  addDays,
  getLocalDay,
  getLocalMidnight,
  MS_PER_MINUTE,
} from '../../src/helpers/day.helper';
import { getClubs } from '../../src/services/clubs.db.js';
import { openJournalDatabase } from '../../src/services/journal.db.js';
import { insertRound } from '../../src/services/rounds.db.js';
import { insertCompleteSession } from '../../src/services/sessions.db.js';
import { countRows } from '../../src/services/tableScan.db.js';
import { createSampleRound } from './sampleRounds';
import { createSampleDrillSession, createSampleSession, SAMPLE_CARRIES_YD } from './sampleSessions';
import { createSeededRandom } from './seededRandom';

const SAMPLE_SIZES = {
  season: { dayCount: 183, sessionCount: 80, ballCount: 5000, roundCount: 30 },
  usual: { dayCount: 1826, sessionCount: 800, ballCount: 50_000, roundCount: 300 },
  large: { dayCount: 18_260, sessionCount: 8000, ballCount: 500_000, roundCount: 3000 },
};

const SEED = 7;
const DRILL_INTERVAL = 10;
const ROLL_FACTOR = 1.06;
const SAMPLE_GOALS = [
  { metric: 'gir_pct', target: 50 },
  { metric: 'handicap', target: 5 },
];

const createStart = (playedOn) => ({ playedOn, startedAt: getLocalMidnight(playedOn).getTime() });

/** Spreads `entryCount` entries evenly over the `dayCount` days that end yesterday. */
const getEntryStart = (today, dayCount, index, entryCount) =>
  createStart(addDays(today, -1 - Math.floor((dayCount * (entryCount - 1 - index)) / entryCount)));

const insertSampleDistances = async (sql, clubs) => {
  const blankClubs = clubs.filter((club) => club.carryYd === null && club.totalYd === null);
  for (const { id, name } of blankClubs.filter((club) => club.name in SAMPLE_CARRIES_YD)) {
    const carryYd = SAMPLE_CARRIES_YD[name];
    await sql.updateRow(TABLES.CLUBS, id, { carryYd, totalYd: Math.round(carryYd * ROLL_FACTOR) });
  }
};

const insertSampleSessions = async (
  sql,
  { random, today, clubs },
  { dayCount, sessionCount, ballCount },
) => {
  let remainingBallCount = ballCount;
  for (const index of createRange(0, sessionCount)) {
    const start = getEntryStart(today, dayCount, index, sessionCount);
    const sessionBallCount = Math.round(remainingBallCount / (sessionCount - index));
    const session =
      index % DRILL_INTERVAL === 0
        ? createSampleDrillSession(random)
        : createSampleSession(random, sessionBallCount, clubs);
    remainingBallCount -= session.balls.length;
    const ballIntervalMs = Math.floor((session.durationMin * MS_PER_MINUTE) / session.balls.length);
    const balls = session.balls.map((ball, ballIndex) => ({
      ...ball,
      createdAt: start.startedAt + ballIndex * ballIntervalMs,
    }));
    await insertCompleteSession(sql, { ...session, ...start, balls });
  }
};

const insertSampleRounds = async (sql, { random, today }, { dayCount, roundCount }) => {
  for (const index of createRange(0, roundCount)) {
    const start = getEntryStart(today, dayCount, index, roundCount);
    await insertRound(sql, {
      ...createSampleRound(random, index / roundCount),
      ...start,
      completedAt: start.startedAt,
    });
  }
};

const insertSampleGoals = (sql, today) => {
  const { playedOn: startsOn, startedAt } = createStart(addDays(today, -60));
  return sql.insertRows(
    TABLES.GOALS,
    SAMPLE_GOALS.map((goal) => ({ ...goal, deadline: addDays(today, 90), startsOn, startedAt })),
  );
};

/**
 * Fills the journal with the sample `sampleName`, unless it already has a session, round or goal.
 */
export const fillEmptyJournal = async (connection, sampleName) => {
  const size = SAMPLE_SIZES[sampleName];
  if (!size) {
    console.warn(
      `Unknown sample "${sampleName}"; expected ${Object.keys(SAMPLE_SIZES).join(', ')}`,
    );
    return;
  }

  const database = await openJournalDatabase(connection);
  await database.write(ALL_TABLES, async (sql) => {
    if ((await countRows(sql, [TABLES.SESSIONS, TABLES.ROUNDS, TABLES.GOALS])) > 0) return;
    const context = {
      random: createSeededRandom(SEED),
      today: getLocalDay(Date.now()),
      clubs: await getClubs(sql),
    };
    await insertSampleDistances(sql, context.clubs);
    await insertSampleSessions(sql, context, size);
    await insertSampleRounds(sql, context, size);
    await insertSampleGoals(sql, context.today);
  });
};
