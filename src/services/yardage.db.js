import { TABLES } from '../constants/tables.constants';
import { analyzeCarries, averageCarries } from '../helpers/carry.helper';
import { getSelectableClubs } from '../helpers/club.helper';
import { getClubs } from './clubs.db.js';

/** Returns the clubs of the yardage book, each with its carry averages. */
export const getYardageClubs = async (sql) => {
  const groups = await sql.getAll(`
    SELECT clubId, type, swing, sum(carryCount) AS carryCount, sum(carryNanoYd) / 1e9 AS carrySumYd
    FROM shot_totals GROUP BY clubId, type, swing`);
  return getSelectableClubs(await getClubs(sql)).map((club) => ({
    ...club,
    ...averageCarries(groups.filter(({ clubId }) => clubId === club.id)),
  }));
};

/** Returns `{ club, carries }`, or null if the club does not exist. */
export const getClubDetail = async (sql, clubId) => {
  const club = await sql.getRow(TABLES.CLUBS, clubId);
  if (club === null) return null;
  const groups = await sql.getAll(
    `SELECT type, swing, strike, miss, carryYd, count(*) AS carryCount
     FROM shots JOIN sessions ON sessions.id = sessionId
     WHERE clubId = ? AND carryYd IS NOT NULL GROUP BY carryYd, swing, strike, miss, type`,
    [clubId],
  );
  return { club, carries: analyzeCarries(groups) };
};
