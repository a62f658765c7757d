// Time zone and daylight saving cases need a browser and are in tests/e2e/timeZones.spec.js.
import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchApp,
  launchWithJournal,
  openTab,
  pressButton,
} from '../../support/appDriver';
import { setClock } from '../../support/clock';
import { recordSession, startSession } from '../../support/practiceFlows';

const launchWithMinutes = (localDateTime, minutesByDay) => {
  setClock(localDateTime);
  return launchWithJournal({
    sessions: Object.entries(minutesByDay).map(([playedOn, durationMin]) => ({
      playedOn,
      durationMin,
    })),
  });
};

describe('the week', () => {
  test.each([
    ['2027-01-10T23:59:00', '90/120 min'],
    ['2027-01-11T00:00:00', '0/120 min'],
  ])('at %s, Sunday’s session gives %s', async (time, expected) => {
    await launchWithMinutes(time, { '2027-01-10': 90 });
    expect(screen.getByText(expected)).toBeVisible();
  });

  test('spans the new year', async () => {
    await launchWithMinutes('2027-01-02T12:00', {
      '2026-12-27': 200,
      '2026-12-28': 40,
      '2027-01-01': 50,
    });
    expect(screen.getByText('90/120 min')).toBeVisible();
  });

  test('rolls over while the app is left open at Sunday midnight', async () => {
    setClock('2027-01-10T23:59:59', { isFrozen: true });
    await launchWithJournal({ sessions: [{ playedOn: '2027-01-10', durationMin: 90 }] });
    expect(screen.getByText('90/120 min')).toBeVisible();
    setClock('2027-01-11T00:00:00');
    expect(await screen.findByText('0/120 min')).toBeVisible();
  });
});

describe('the streak', () => {
  test('is not broken by a week in progress', async () => {
    await launchWithMinutes('2027-01-06T12:00', { '2026-12-22': 120, '2026-12-29': 120 });
    expect(screen.getByText('2-week streak')).toBeVisible();
  });

  test('ends at a past week that fell short', async () => {
    await launchWithMinutes('2027-01-06T12:00', {
      '2026-12-22': 120,
      '2026-12-29': 119,
      '2027-01-05': 120,
    });
    expect(screen.getByText('1-week streak')).toBeVisible();
  });

  test('judges past weeks by the target they had', async () => {
    await launchWithMinutes('2027-01-06T12:00', { '2026-12-29': 130, '2027-01-05': 130 });
    await pressButton('Settings', /^Weekly target/);
    await fillField('Minutes a week', '200');
    await pressButton('Save', 'Back');
    expect(screen.getByText('130/200 min')).toBeVisible();
    expect(screen.getByText('1-week streak')).toBeVisible();
  });

  test('is repaired by a back-dated session', async () => {
    await launchWithMinutes('2027-01-06T12:00', { '2026-12-22': 120 });
    await recordSession('Putting', { Date: '30 Dec 2026', 'Duration (min)': '120' });
    await openTab('Home');
    expect(screen.getByText('2-week streak')).toBeVisible();
  });
});

test('a fresh install says what to do first', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: /^Log your first session/ })).toBeVisible();
});

test('shows the last three entries, sessions and rounds together', async () => {
  const sessions = ['2026-06-01', '2026-06-02', '2026-06-04'].map((playedOn) => ({ playedOn }));
  await launchWithJournal({ sessions, rounds: [{ playedOn: '2026-06-03' }] });
  const days = screen
    .getAllByLabelText(/Jun 2026/)
    .map((card) => card.props.accessibilityLabel.match(/(\d) Jun/)[1]);
  expect(days).toEqual(['4', '3', '2']);
});

test('a deletion shows with no manual refresh', async () => {
  await launchWithMinutes('2027-01-06T12:00', { '2027-01-05': 45 });
  await pressButton(/^Full swing/, 'Delete session', 'Delete');
  expect(screen.getByText('0/120 min')).toBeVisible();
});

test('an unfinished session can be discarded', async () => {
  await launchApp();
  await startSession('Bunker');
  await pressButton('Back');
  await openTab('Home');
  await pressButton('Discard session', 'Discard');
  expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
});
