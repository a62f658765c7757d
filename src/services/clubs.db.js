import { TABLES } from '../constants/tables.constants';
import { findBagIndex } from '../helpers/club.helper';
import { clubSchema } from '../schemas/club.schema';

const CLUB_TABLES = [TABLES.CLUBS];

/** Returns every club, retired ones included, in bag order. */
export const getClubs = (sql) => sql.getAll('SELECT * FROM clubs ORDER BY sortOrder');

/** Inserts a club at its natural bag position, in the caller's transaction. Returns its id. */
export const insertClub = async (sql, values) => {
  const club = clubSchema.parse(values);
  const clubs = await getClubs(sql);
  const previousClub = clubs[findBagIndex(clubs, club) - 1];
  const sortOrder = previousClub ? previousClub.sortOrder + 1 : 0;
  await sql.run('UPDATE clubs SET sortOrder = sortOrder + 1 WHERE sortOrder >= ?', [sortOrder]);
  return sql.insertRow(TABLES.CLUBS, { ...club, sortOrder });
};

/** Updates the club with `clubId`, or adds one if `clubId` is undefined. */
export const saveClub = (database, clubId, values) =>
  database.write(CLUB_TABLES, (sql) =>
    clubId
      ? sql.updateRow(TABLES.CLUBS, clubId, clubSchema.parse(values))
      : insertClub(sql, values),
  );

export const saveClubDistances = (database, clubs) =>
  database.write(CLUB_TABLES, async (sql) => {
    for (const { id, carryYd, totalYd } of clubs) {
      await sql.updateRow(TABLES.CLUBS, id, { carryYd, totalYd });
    }
  });

export const setClubRetired = (database, clubId, retired) =>
  database.write(CLUB_TABLES, (sql) => sql.updateRow(TABLES.CLUBS, clubId, { retired }));

/** Swaps a club with the active club `offset` (-1 or 1) positions away, if there is one. */
export const moveClub = (database, clubId, offset) =>
  database.write(CLUB_TABLES, async (sql) => {
    const activeClubs = (await getClubs(sql)).filter((club) => !club.retired);
    const index = activeClubs.findIndex(({ id }) => id === clubId);
    const neighbour = activeClubs[index + offset];
    if (!neighbour) return;
    await sql.updateRow(TABLES.CLUBS, clubId, { sortOrder: neighbour.sortOrder });
    await sql.updateRow(TABLES.CLUBS, neighbour.id, { sortOrder: activeClubs[index].sortOrder });
  });
