import { useCallback } from 'react';
import { TABLES } from '../../constants/tables.constants';
import {
  getClubs,
  moveClub,
  saveClub,
  saveClubDistances,
  setClubRetired,
} from '../../services/clubs.db.js';
import { getClubDetail, getYardageClubs } from '../../services/yardage.db.js';
import useDatabase from '../useDatabase';
import useLiveQuery from '../useLiveQuery';

const CLUB_TABLES = [TABLES.CLUBS];
const YARDAGE_TABLES = [TABLES.CLUBS, TABLES.SHOTS];

export const useClubList = (options) => useLiveQuery(CLUB_TABLES, getClubs, options);

export const useYardageClubs = () => useLiveQuery(YARDAGE_TABLES, getYardageClubs);

export const useClubDetail = (clubId) =>
  useLiveQuery(
    YARDAGE_TABLES,
    useCallback((sql) => getClubDetail(sql, clubId), [clubId]),
  );

export const useClubActions = () => {
  const database = useDatabase();

  return {
    saveValues: (clubId, values) => saveClub(database, clubId, values),
    saveDistances: (clubs) => saveClubDistances(database, clubs),
    setRetired: (clubId, retired) => setClubRetired(database, clubId, retired),
    reorderClub: (clubId, offset) => moveClub(database, clubId, offset),
  };
};
