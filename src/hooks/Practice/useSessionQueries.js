import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';
import { PRACTICE_TABLES } from '../../constants/tables.constants';
import { getDrillHistory } from '../../services/drills.db.js';
import { searchSessions } from '../../services/sessionList.db.js';
import {
  getBallDetail,
  getLastPracticeType,
  getLoggerDetail,
  getSessionDetail,
} from '../../services/sessions.db.js';
import useLiveQuery from '../useLiveQuery';
import usePagedQuery from '../usePagedQuery';

const SEARCH_DEBOUNCE_MS = 150;

export const useLastPracticeType = () => useLiveQuery(PRACTICE_TABLES, getLastPracticeType);

export const useSessionDetail = (sessionId) =>
  useLiveQuery(
    PRACTICE_TABLES,
    useCallback((sql) => getSessionDetail(sql, sessionId), [sessionId]),
  );

export const useBallDetail = (sessionId, ballId) =>
  useLiveQuery(
    PRACTICE_TABLES,
    useCallback((sql) => getBallDetail(sql, sessionId, ballId), [sessionId, ballId]),
  );

export const useLoggerDetail = (sessionId) =>
  useLiveQuery(
    PRACTICE_TABLES,
    useCallback((sql) => getLoggerDetail(sql, sessionId), [sessionId]),
    { appliesOwnWrites: true },
  );

export const useDrillHistory = (drillId) =>
  useLiveQuery(
    PRACTICE_TABLES,
    useCallback((sql) => getDrillHistory(sql, drillId), [drillId]),
  );

export const useSessionSearch = (typedQuery, type) => {
  const [searchQuery] = useDebounce(typedQuery, SEARCH_DEBOUNCE_MS);
  const query = usePagedQuery(
    PRACTICE_TABLES,
    useCallback(
      (sql, limit) => searchSessions(sql, { searchQuery, type, limit }),
      [searchQuery, type],
    ),
  );
  return { ...query, searchQuery };
};
