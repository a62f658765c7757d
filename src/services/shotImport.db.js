import { UNNAMED_CLUB } from '../constants/import.constants';
import { JOURNAL_RATING_LABELS, JOURNAL_TEXT_LABELS } from '../constants/practice.constants';
import { TABLES } from '../constants/tables.constants';
import { splitIntoChunks } from '../helpers/collection.helper';
import { findClubByName } from '../helpers/Import/clubMatch.helper';
import { insertBalls } from './balls.db.js';
import { getClubs, insertClub } from './clubs.db.js';
import { insertCompleteSession } from './sessions.db.js';

const PROGRESS_STEP_SIZE = 500;

const BLANK_JOURNAL = Object.fromEntries([
  ...Object.keys(JOURNAL_RATING_LABELS).map((field) => [field, null]),
  ...Object.keys(JOURNAL_TEXT_LABELS).map((field) => [field, '']),
]);

/** A condition whose one parameter is a JSON array of days. */
export const PLAYED_ON_DAYS = 'playedOn IN (SELECT value FROM json_each(?))';

export const getBag = async (sql) => ({
  clubs: await getClubs(sql),
  aliases: await sql.getAll('SELECT alias, clubId FROM club_aliases'),
});

export const getShotsOnDays = (sql, days) =>
  sql.getAll(
    `SELECT playedOn, clubId, carryYd, createdAt
     FROM sessions JOIN shots ON sessionId = sessions.id
     WHERE ${PLAYED_ON_DAYS} AND clubId IS NOT NULL AND carryYd IS NOT NULL`,
    [JSON.stringify(days)],
  );

/** Outside a drill the logger always records a strike, so a shot without one was imported. */
export const getImportedSessions = (sql, days) =>
  sql.getAll(
    `SELECT id, playedOn, type, durationMin FROM sessions
     WHERE ${PLAYED_ON_DAYS} AND complete = 1 AND drillId IS NULL
       AND EXISTS (SELECT 1 FROM shots WHERE sessionId = sessions.id AND strike IS NULL)
     ORDER BY id`,
    [JSON.stringify(days)],
  );

// Two names in a file, such as "3i" and "3 Iron", can add the same club.
const findOrInsertClub = async (sql, club) =>
  findClubByName(await getClubs(sql), club.name)?.id ??
  insertClub(sql, { ...club, carryYd: null, totalYd: null });

/** Adds the new clubs, remembers the named matches and returns a Map from alias to club id. */
const saveClubMatches = async (sql, clubMatches) => {
  const clubIdsByAlias = new Map();
  for (const { alias, name, bagClub, addedClub } of clubMatches) {
    if (!bagClub && !addedClub) continue;
    const clubId = bagClub?.id ?? (await findOrInsertClub(sql, addedClub));
    clubIdsByAlias.set(alias, clubId);
    if (name === UNNAMED_CLUB) continue;
    await sql.run(
      `INSERT INTO club_aliases (alias, clubId) VALUES (?, ?)
       ON CONFLICT (alias) DO UPDATE SET clubId = excluded.clubId`,
      [alias, clubId],
    );
  }
  return clubIdsByAlias;
};

const saveSession = async (sql, { storedSession, shots, ...details }) => {
  if (storedSession === null) {
    return insertCompleteSession(sql, { ...BLANK_JOURNAL, ...details, balls: [] });
  }
  await sql.updateRow(TABLES.SESSIONS, storedSession.id, { durationMin: details.durationMin });
  return storedSession.id;
};

/** Writes the planned clubs, sessions and shots in the caller's transaction. */
export const insertImportedShots = async (sql, { clubMatches, sessions }, advanceProgress) => {
  const clubIdsByAlias = await saveClubMatches(sql, clubMatches);
  for (const session of sessions) {
    const id = await saveSession(sql, session);
    for (const shots of splitIntoChunks(session.shots, PROGRESS_STEP_SIZE)) {
      await insertBalls(
        sql,
        { id, type: session.type },
        shots.map((shot) => ({ ...shot, clubId: clubIdsByAlias.get(shot.fileClub.alias) })),
      );
      advanceProgress(shots.length);
    }
  }
};
