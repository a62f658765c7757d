import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  launchWithJournal,
  openTab,
  pressButton,
  relaunchApp,
  selectOption,
} from '../../support/appDriver';
import { repeatItem } from '../../support/builders';
import { setClock } from '../../support/clock';
import { recordTotal } from '../../support/roundFlows';

const HALF_GREENS_ROUND = {
  getHole: (number) => (number % 2 === 0 ? { score: 4, tee: 'fairway' } : { tee: 'left' }),
};
const TIMED_SESSION = { playedOn: '2027-01-05', durationMin: 90 };

const createGoal = async (metricLabel, target, deadline = '') => {
  await pressButton('See all goals', 'New goal');
  await selectOption(metricLabel);
  await fillField(/^Target/, target);
  await fillField('Deadline', deadline);
  await pressButton('Save');
};

const reopenGoalsAt = async (services, localDateTime) => {
  setClock(localDateTime);
  await relaunchApp(services);
  await pressButton('See all goals');
};

beforeEach(() => setClock('2027-01-06T12:00'));

test.each([
  ['Practice minutes', '200', 'Practise 200 min in a week, Active, 90 min now · 110 min to go'],
  ['Fairways', '60', 'Hit 60% of fairways, Active, 50% now · 10.0 points to go'],
  ['Greens', '50', 'Hit 50% of greens, Met, 50% now'],
  ['Putts', '32', 'Get down to 32 putts a round, Active, 36.0 now · 4.0 to go'],
  ['Three-putts', '1', 'Get down to 1 three-putt a round, Met, 0.0 now'],
  ['Handicap', '+1,5', 'Reach a handicap estimate of +1.5, Active, 7.0 now · 8.5 to go'],
])('a %s goal of %s shows its status', async (metricLabel, target, expected) => {
  await launchWithJournal({ sessions: [TIMED_SESSION], rounds: repeatItem(HALF_GREENS_ROUND, 3) });
  await createGoal(metricLabel, target);
  expect(screen.getByLabelText(`${expected}, No deadline`)).toBeVisible();
});

test('the bar is fuller the closer a lower-is-better figure is to its target', async () => {
  await launchWithJournal({ rounds: repeatItem({}, 3) });
  await createGoal('Putts', '24');
  await pressButton('Back');
  await createGoal('Putts', '34');
  expect(screen.getAllByRole('progressbar').map((bar) => bar.props['aria-valuenow'])).toEqual([
    67, 94,
  ]);
});

test('with too few rounds a goal says what it needs and is not met', async () => {
  await launchWithJournal({ rounds: [HALF_GREENS_ROUND] });
  await createGoal('Greens', '10');
  expect(screen.getByLabelText(/Active, Needs 2 more rounds scored hole by hole/)).toBeVisible();
});

test.each([
  ['101', '', 'Enter a target from 1 to 100.'],
  ['50', '5 Jan 2027', 'The deadline can’t be in the past.'],
])('target %p with deadline %p gets a message', async (target, deadline, message) => {
  await launchApp();
  await createGoal('Greens', target, deadline);
  expect(screen.getByText(message)).toBeVisible();
});

test.each([
  ['2027-01-07T12:00', /Active.*1 day left/],
  ['2027-01-08T23:58', /Active.*Last day/],
  ['2027-01-09T00:00', /Missed/],
])('at %s a goal due on 8 January reads %p', async (time, expected) => {
  const services = await launchApp();
  await createGoal('Practice minutes', '200', '8 Jan 2027');
  await reopenGoalsAt(services, time);
  expect(screen.getByLabelText(expected)).toBeVisible();
});

test('a round entered later meets a goal', async () => {
  await launchWithJournal({ rounds: repeatItem({ totalScore: 90 }, 3) });
  await createGoal('Handicap', '10');
  await pressButton('Back');
  await recordTotal(82);
  await openTab('Home');
  await pressButton('See all goals');
  expect(screen.getByLabelText(/Met, 9.0 now/)).toBeVisible();
});

describe('a goal met last week', () => {
  beforeEach(async () => {
    const services = await launchWithJournal({ sessions: [TIMED_SESSION] });
    await createGoal('Practice minutes', '60');
    await reopenGoalsAt(services, '2027-01-13T12:00');
  });

  test('stays met', () => {
    expect(screen.getByText('Met')).toBeVisible();
  });

  test('is active again once the session that met it is deleted', async () => {
    await pressButton('Back', /^Full swing/, 'Delete session', 'Delete');
    expect(screen.getByText('Active')).toBeVisible();
  });

  test('is judged afresh when edited', async () => {
    await pressButton(/^Practise 60/, 'Save');
    expect(screen.getByText('Active')).toBeVisible();
  });

  test('can be archived', async () => {
    await pressButton(/^Practise 60/, 'Archive goal');
    expect(screen.getByText('Archived')).toBeVisible();
  });

  test('can be deleted', async () => {
    await pressButton(/^Practise 60/, 'Delete goal', 'Delete');
    expect(screen.getByText('No goals yet')).toBeVisible();
  });
});
