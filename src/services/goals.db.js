import { TABLES } from '../constants/tables.constants';
import { getLocalDay, getWeekStart } from '../helpers/day.helper';
import {
  getGoalState,
  isTargetReached,
  measureRoundMetric,
  wasRoundTargetReached,
} from '../helpers/goal.helper';
import { sumMinutesByWeek } from '../helpers/week.helper';
import { goalSchema } from '../schemas/goal.schema';
import { selectRounds } from './roundQueries.db.js';
import { getWindowRounds, HANDICAP_WINDOW, STATS_WINDOW } from './roundWindows.db.js';
import { getDailyMinutes } from './weeks.db.js';

const GOAL_TABLES = [TABLES.GOALS];
const NO_DEADLINE = '9999-12-31';

const measureMinutesGoal = async (sql, goal, today) => {
  const deadline = goal.deadline ?? NO_DEADLINE;
  const [firstDay] = [goal.startsOn, deadline, today].sort();
  const dailyMinutes = await getDailyMinutes(sql, getWeekStart(firstDay));
  const minutesByDeadline = sumMinutesByWeek(
    dailyMinutes.filter(({ playedOn }) => playedOn <= deadline),
  );
  return {
    value: sumMinutesByWeek(dailyMinutes).get(getWeekStart(today)) ?? 0,
    wasReached: [...minutesByDeadline.values()].some((minutes) => isTargetReached(goal, minutes)),
  };
};

const measureRoundGoal = async (sql, goal, today) => {
  const window = goal.metric === 'handicap' ? HANDICAP_WINDOW : STATS_WINDOW;
  const deadline = goal.deadline ?? NO_DEADLINE;
  const condition = `${window.condition} AND playedOn <= ?`;
  const params = [deadline, goal.startedAt];
  // One spare pair keeps the window correct when a nine is later back-dated to before it.
  const earlierRounds = await getWindowRounds(sql, {
    condition: `${condition} AND completedAt <= ?`,
    params,
    size: window.size + 1,
  });
  const laterRounds = await selectRounds(sql, `WHERE ${condition} AND completedAt > ?`, params);
  const roundsByDeadline = [...earlierRounds, ...laterRounds];
  const currentRounds = deadline < today ? await getWindowRounds(sql, window) : roundsByDeadline;
  return {
    ...measureRoundMetric(goal.metric, currentRounds),
    wasReached: wasRoundTargetReached(goal, roundsByDeadline),
  };
};

const evaluateGoals = async (sql, goals, today) => {
  const evaluatedGoals = [];
  for (const goal of goals) {
    const measureGoal = goal.metric === 'weekly_minutes' ? measureMinutesGoal : measureRoundGoal;
    const { wasReached, ...measurement } = await measureGoal(sql, goal, today);
    evaluatedGoals.push({ ...goal, ...measurement, state: getGoalState(goal, wasReached, today) });
  }
  return evaluatedGoals;
};

/** Returns every goal with its derived `state` and current `value`. */
export const getGoals = async (sql, today) =>
  evaluateGoals(sql, await sql.getAll('SELECT * FROM goals ORDER BY id'), today);

/** Returns the goals that are neither archived nor past their deadline: active or met. */
export const getOpenGoals = async (sql, today) => {
  const openGoals = await sql.getAll(
    'SELECT * FROM goals WHERE archived = 0 AND (deadline IS NULL OR deadline >= ?) ORDER BY id',
    [today],
  );
  return evaluateGoals(sql, openGoals, today);
};

export const getGoal = (sql, goalId) => sql.getRow(TABLES.GOALS, goalId);

/** Updates the goal with `goalId`, or adds one. Either way it is judged afresh from now. */
export const saveGoal = (database, goalId, values) =>
  database.write(GOAL_TABLES, (sql) => {
    const startedAt = Date.now();
    const goal = { ...goalSchema.parse(values), startedAt, startsOn: getLocalDay(startedAt) };
    return goalId ? sql.updateRow(TABLES.GOALS, goalId, goal) : sql.insertRow(TABLES.GOALS, goal);
  });

export const setGoalArchived = (database, goalId, archived) =>
  database.write(GOAL_TABLES, (sql) => sql.updateRow(TABLES.GOALS, goalId, { archived }));

export const deleteGoal = (database, goalId) =>
  database.write(GOAL_TABLES, (sql) => sql.deleteRow(TABLES.GOALS, goalId));
