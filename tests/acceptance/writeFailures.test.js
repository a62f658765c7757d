import { screen } from '@testing-library/react-native';
import {
  fillField,
  launchWithJournal,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/appDriver';
import { repeatItem } from '../support/builders';
import { startSession } from '../support/practiceFlows';
import { scoreHoles, startRound } from '../support/roundFlows';
import { failWriteStatement } from '../support/sqlConnection';
import { dumpTables, selectColumn } from '../support/testJournal';

const JOURNAL = {
  sessions: [{ balls: repeatItem({ clubId: 1, strike: 'solid', carryYd: 200 }, 3) }],
  rounds: [{}],
};

const createStep =
  (action) =>
  (...args) =>
  () =>
    action(...args);
const pressStep = createStep(pressButton);
const selectStep = createStep(selectOption);
const fillStep = createStep(fillField);
const openStep = createStep(openTab);
const startStep = createStep(startSession);

const offerLastBackup = ({ files }) =>
  files.offerFile('backup.jsonl', files.textByFileName.get(files.sharedFileNames[0]));

const NEW_GOAL_STEPS = [pressStep(/^Set a goal/), fillStep(/^Target/, '45'), pressStep('Save')];

// The last step of each case is the write. The FROM clause `result` must then match one row.
const WRITES = {
  'starting a session': {
    steps: [pressStep('New session'), pressStep('Start')],
    result: 'sessions WHERE NOT complete',
  },
  'a shot': {
    steps: [startStep('Wedges'), pressStep('Pure')],
    result: "shots WHERE strike = 'pure'",
  },
  'a putt': { steps: [startStep('Putting'), pressStep('Made')], result: 'putts' },
  'a drill ball': {
    steps: [pressStep('New session', /^Four Corners/, 'Start drill'), pressStep('Made')],
    result: 'putts',
  },
  'a shot attribute': {
    steps: [startStep('Wedges'), pressStep('Pure'), selectStep('Draw')],
    result: "shots WHERE shape = 'draw'",
  },
  'a club selection': { steps: [startStep('Wedges'), selectStep('LW')], result: 'club_selections' },
  'a putt distance': {
    steps: [startStep('Putting'), selectStep('15 ft')],
    result: 'sessions WHERE selectedDistanceFt = 15',
  },
  'undoing a shot': {
    steps: [startStep('Wedges'), pressStep('Pure', 'Pure'), pressStep('Undo')],
    result: "shots WHERE strike = 'pure'",
  },
  'finishing a session': {
    steps: [startStep('Wedges'), pressStep('Finish')],
    result: 'sessions WHERE journalOpenedAt',
  },
  'journal text': {
    steps: [startStep('Wedges'), pressStep('Finish'), fillStep('Notes', 'Tempo')],
    result: "sessions WHERE notes = 'Tempo'",
  },
  'saving a journal': {
    steps: [startStep('Wedges'), pressStep('Finish'), pressStep('Save')],
    result: "sessions WHERE complete AND type = 'wedges'",
  },
  'editing a shot': {
    steps: [pressStep(/^Full swing/, 'All shots', /^1\. /), selectStep('Poor')],
    result: "shots WHERE strike = 'poor'",
  },
  'deleting a shot': {
    steps: [pressStep(/^Full swing/, 'All shots', /^1\. /, 'Delete shot'), pressStep('Delete')],
    result: 'shots WHERE id < 3',
  },
  'deleting a session': {
    steps: [pressStep(/^Full swing/, 'Delete session'), pressStep('Delete')],
    result: 'settings WHERE NOT EXISTS (SELECT 1 FROM shots)',
  },
  'starting a round': {
    steps: [pressStep('New round'), fillStep('Course name', 'Links'), pressStep('Start round')],
    result: "rounds WHERE course = 'Links'",
  },
  'a penalty': {
    steps: [startRound, pressStep('Add a penalty')],
    result: 'holes WHERE penalties = 1',
  },
  'the next hole': {
    steps: [startRound, pressStep('Next hole')],
    result: 'rounds WHERE currentHole = 2',
  },
  'undoing a score': {
    steps: [startRound, selectStep('Score 7', 'Score 8'), pressStep('Undo')],
    result: 'holes WHERE score = 7',
  },
  'keeping a nine': {
    steps: [
      startRound,
      () => scoreHoles(repeatItem(4, 9)),
      pressStep('Card', 'Finish'),
      pressStep('Keep as front nine'),
    ],
    result: 'rounds WHERE holeCount = 9 AND completedAt',
  },
  'editing a round': {
    steps: [pressStep(/^Oak Hollow/, 'Edit'), fillStep('Tees', 'Red'), pressStep('Save')],
    result: "rounds WHERE tees = 'Red'",
  },
  'deleting a round': {
    steps: [pressStep(/^Oak Hollow/, 'Delete round'), pressStep('Delete')],
    result: 'settings WHERE NOT EXISTS (SELECT 1 FROM holes)',
  },
  'a goal': { steps: NEW_GOAL_STEPS, result: 'goals WHERE target = 45' },
  'archiving a goal': {
    steps: [...NEW_GOAL_STEPS, pressStep(/^Hit 45%/), pressStep('Archive goal')],
    result: 'goals WHERE archived',
  },
  'deleting a goal': {
    steps: [...NEW_GOAL_STEPS, pressStep(/^Hit 45%/, 'Delete goal'), pressStep('Delete')],
    result: 'settings WHERE NOT EXISTS (SELECT 1 FROM goals)',
  },
  'a new club': {
    steps: [
      pressStep('Settings', 'Your bag', 'Add a club'),
      fillStep('Name', '4-iron'),
      pressStep('Save'),
    ],
    result: "clubs WHERE name = '4-iron'",
  },
  'moving a club': {
    steps: [pressStep('Settings', 'Your bag'), pressStep('Move Driver down')],
    result: "clubs WHERE name = 'Driver' AND sortOrder = 1",
  },
  'retiring a club': {
    steps: [pressStep('Settings', 'Your bag', 'Edit LW'), pressStep('Retire club')],
    result: 'clubs WHERE retired',
  },
  'club distances': {
    steps: [
      openStep('Yardage'),
      pressStep('Edit distances'),
      fillStep('LW carry', '70'),
      pressStep('Save'),
    ],
    result: 'clubs WHERE carryYd = 70',
  },
  'adopting a carry': {
    steps: [openStep('Yardage'), pressStep(/^Driver/), pressStep('Use mean as carry')],
    result: 'clubs WHERE carryYd = 200',
  },
  'a unit': {
    steps: [pressStep('Settings'), selectStep('Metres')],
    result: "settings WHERE distanceUnit = 'm'",
  },
  'the weekly target': {
    steps: [
      pressStep('Settings', /^Weekly target/),
      fillStep('Minutes a week', '90'),
      pressStep('Save'),
    ],
    result: 'weekly_targets WHERE targetMin = 90',
  },
  'the reminder': {
    steps: [pressStep('Settings'), () => toggleSwitch('Weekly reminder')],
    result: 'settings WHERE reminderEnabled',
  },
  'deleting all data': {
    steps: [pressStep('Settings', 'Delete all data'), pressStep('Delete')],
    result: 'settings WHERE NOT EXISTS (SELECT 1 FROM rounds)',
  },
  'loading a backup': {
    steps: [
      pressStep('Settings', /^Journal backup/, 'Back up now'),
      offerLastBackup,
      pressStep('Back', 'Delete all data', 'Delete'),
      pressStep('Settings', /^Journal backup/, 'Load a backup'),
      pressStep('Replace my journal'),
    ],
    result: 'rounds',
  },
};

test.each(Object.entries(WRITES))(
  '%s: a failure at any statement writes nothing, and Retry writes once',
  async (_, { steps, result }) => {
    const services = await launchWithJournal(JOURNAL);
    const { connection } = services;
    for (const step of steps.slice(0, -1)) await step(services);
    const expectedTables = dumpTables(connection);

    let statementIndex = 0;
    failWriteStatement(connection, statementIndex);
    await steps.at(-1)();
    while (screen.queryByRole('button', { name: 'Retry' })) {
      expect(dumpTables(connection)).toEqual(expectedTables);
      statementIndex += 1;
      failWriteStatement(connection, statementIndex);
      await pressButton('Retry');
    }

    // BEGIN, at least one statement and COMMIT have each failed once.
    expect(statementIndex).toBeGreaterThanOrEqual(3);
    expect(selectColumn(connection, `SELECT count(*) FROM ${result}`)).toEqual([1]);
  },
);
