import { getGoals, saveGoal } from '../../src/services/goals.db.js';
import { repeatItem } from '../support/builders';
import { setClock } from '../support/clock';
import { createTestJournal } from '../support/testJournal';

const buildPuttingRound = (putts, playedOn, enteredOn = playedOn) => ({
  playedOn,
  completedAt: new Date(`${enteredOn}T18:00`).getTime(),
  getHole: () => ({ putts }),
});

const EARLIER_ROUNDS = repeatItem(buildPuttingRound(2, '2026-05-01'), 3);

/** The state on 1 August of a goal of 32 putts a round, set on 1 June and due on 30 June. */
const getGoalState = async (rounds) => {
  const { database } = await createTestJournal({ rounds: [...EARLIER_ROUNDS, ...rounds] });
  setClock('2026-06-01T12:00');
  await saveGoal(database, undefined, {
    metric: 'putts_per_round',
    target: 32,
    deadline: '2026-06-30',
  });
  const [goal] = await database.read((sql) => getGoals(sql, '2026-08-01'));
  return goal.state;
};

test('a goal stays met after a later poor round', async () => {
  expect(
    await getGoalState([buildPuttingRound(1, '2026-06-10'), buildPuttingRound(3, '2026-06-20')]),
  ).toBe('met');
});

test('a goal stays met after a poor round is back-dated', async () => {
  expect(
    await getGoalState([
      buildPuttingRound(1, '2026-06-10'),
      buildPuttingRound(3, '2026-05-15', '2026-06-20'),
    ]),
  ).toBe('met');
});

test('a target reached after the deadline is missed', async () => {
  expect(await getGoalState([buildPuttingRound(1, '2026-07-01')])).toBe('missed');
});

test('a round played by the deadline counts even if entered after it', async () => {
  expect(await getGoalState([buildPuttingRound(1, '2026-06-30', '2026-07-02')])).toBe('met');
});

test('a target reached only before the goal was set does not count', async () => {
  expect(
    await getGoalState([buildPuttingRound(1, '2026-05-10'), buildPuttingRound(3, '2026-05-20')]),
  ).toBe('missed');
});
