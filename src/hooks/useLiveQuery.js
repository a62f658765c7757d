import { useCallback, useContext, useEffect, useReducer } from 'react';
import { NavigationContext } from '@react-navigation/native';
import { INITIAL_QUERY_STATE, queryReducer } from '../reducers/query.reducer';
import useCalendar from './useCalendar';
import useDatabase from './useDatabase';

/**
 * Runs `query(sql, today)` and re-runs it when one of `tables` changes, the day changes or the app
 * returns to the foreground. An unfocused screen defers the re-run until it is focused.
 * `tables` and `query` must be referentially stable.
 *
 * With `appliesOwnWrites`, writes committed while the screen is focused do not re-run the query:
 * the screen applies their results with `updateData`.
 */
const useLiveQuery = (tables, query, { appliesOwnWrites = false } = {}) => {
  const database = useDatabase();
  const { today, foregroundCount } = useCalendar();
  // Undefined in providers above the navigator, which count as always focused.
  const navigation = useContext(NavigationContext);
  const [{ data, error, attemptCount }, dispatch] = useReducer(queryReducer, INITIAL_QUERY_STATE);

  useEffect(() => {
    let isStale = true;
    let latestRequestId = 0;
    const isFocused = () => navigation?.isFocused() ?? true;

    const refreshIfStale = async () => {
      if (!isStale || !isFocused()) return;
      isStale = false;
      latestRequestId += 1;
      const requestId = latestRequestId;
      try {
        const result = await database.read((sql) => query(sql, today));
        if (requestId === latestRequestId) dispatch({ type: 'resolved', data: result });
      } catch (readError) {
        isStale = true;
        if (requestId === latestRequestId) dispatch({ type: 'rejected', error: readError });
      }
    };

    const handleTableChange = () => {
      if (appliesOwnWrites && isFocused()) return;
      isStale = true;
      refreshIfStale();
    };

    const unsubscribeFromTables = database.subscribe(tables, handleTableChange);
    const unsubscribeFromFocus = navigation?.addListener('focus', refreshIfStale);
    refreshIfStale();

    return () => {
      latestRequestId += 1;
      unsubscribeFromTables();
      unsubscribeFromFocus?.();
    };
  }, [database, navigation, tables, query, appliesOwnWrites, today, foregroundCount, attemptCount]);

  const retry = useCallback(() => dispatch({ type: 'retried' }), []);
  const updateData = useCallback((update) => dispatch({ type: 'updated', update }), []);

  // Data that the screen maintains is still current after a failed re-read, and reporting the
  // error would unmount the screen's input.
  const isErrorIgnored = appliesOwnWrites && data !== undefined;

  return { data, error: isErrorIgnored ? null : error, retry, updateData };
};

export default useLiveQuery;
