import { useCallback } from 'react';
import { ROUND_TABLES, TABLES } from '../../constants/tables.constants';
import {
  deleteGoal,
  getGoal,
  getGoals,
  saveGoal,
  setGoalArchived,
} from '../../services/goals.db.js';
import useDatabase from '../useDatabase';
import useLiveQuery from '../useLiveQuery';

const GOAL_SOURCE_TABLES = [TABLES.GOALS, TABLES.SESSIONS, ...ROUND_TABLES];
const NEW_GOAL = { metric: 'gir_pct', target: null, deadline: null };

export const useGoalList = () => useLiveQuery(GOAL_SOURCE_TABLES, getGoals);

/** The goal with `goalId`, or a blank one if `goalId` is undefined, and its writes. */
export const useGoalEditor = (goalId) => {
  const database = useDatabase();
  const loadGoal = useCallback((sql) => (goalId ? getGoal(sql, goalId) : NEW_GOAL), [goalId]);

  return {
    query: useLiveQuery(GOAL_SOURCE_TABLES, loadGoal, { appliesOwnWrites: true }),
    saveValues: (values) => saveGoal(database, goalId, values),
    setArchived: (archived) => setGoalArchived(database, goalId, archived),
    removeGoal: () => deleteGoal(database, goalId),
  };
};
