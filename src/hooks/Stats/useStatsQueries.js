import { useCallback } from 'react';
import { EARLIEST_DAY } from '../../constants/defaults.constants';
import { PRACTICE_TABLES, ROUND_TABLES, TABLES } from '../../constants/tables.constants';
import { getPracticeAdvice } from '../../services/practiseNext.db.js';
import {
  getMinutesByType,
  getPuttGroups,
  getRecentWeeks,
  getScoreTrend,
  getShotPattern,
  getStatsWindow,
} from '../../services/stats.db.js';
import useLiveQuery from '../useLiveQuery';

const ADVICE_TABLES = [...ROUND_TABLES, ...PRACTICE_TABLES];
const PUTT_TABLES = [TABLES.PUTTS];
const MINUTES_TABLES = [TABLES.SESSIONS, TABLES.WEEKLY_TARGETS];

const getAllTimeMinutes = (sql) => getMinutesByType(sql, EARLIEST_DAY);

export const useStatsWindow = () => useLiveQuery(ROUND_TABLES, getStatsWindow);

export const usePracticeAdvice = () => useLiveQuery(ADVICE_TABLES, getPracticeAdvice);

export const useScoreTrend = () => useLiveQuery(ROUND_TABLES, getScoreTrend);

export const usePuttGroups = () => useLiveQuery(PUTT_TABLES, getPuttGroups);

export const useShotPattern = (clubId, dayCount) =>
  useLiveQuery(
    PRACTICE_TABLES,
    useCallback(
      (sql, today) => getShotPattern(sql, { clubId, dayCount, today }),
      [clubId, dayCount],
    ),
  );

export const usePracticeMix = () => useLiveQuery(MINUTES_TABLES, getAllTimeMinutes);

export const useRecentWeeks = () => useLiveQuery(MINUTES_TABLES, getRecentWeeks);
