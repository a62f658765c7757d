import { useCallback } from 'react';
import { ROUND_TABLES } from '../../constants/tables.constants';
import { getLatestRounds, getRound, getSavedCourses } from '../../services/roundQueries.db.js';
import { getHandicapSummary } from '../../services/roundWindows.db.js';
import { getScorecard } from '../../services/scorecard.db.js';
import useLiveQuery from '../useLiveQuery';
import usePagedQuery from '../usePagedQuery';

export const useRoundList = () => usePagedQuery(ROUND_TABLES, getLatestRounds);

export const useHandicapSummary = () => useLiveQuery(ROUND_TABLES, getHandicapSummary);

export const useRound = (roundId) =>
  useLiveQuery(
    ROUND_TABLES,
    useCallback((sql) => getRound(sql, roundId), [roundId]),
  );

export const useScorecardRound = (roundId) =>
  useLiveQuery(
    ROUND_TABLES,
    useCallback((sql) => getScorecard(sql, roundId), [roundId]),
    { appliesOwnWrites: true },
  );

/** Loads `{ savedCourses, round }`; `round` is null for a new round. */
export const useRoundSetupData = (roundId) =>
  useLiveQuery(
    ROUND_TABLES,
    useCallback(
      async (sql) => ({
        savedCourses: await getSavedCourses(sql),
        round: roundId ? await getRound(sql, roundId) : null,
      }),
      [roundId],
    ),
    { appliesOwnWrites: true },
  );
