import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { launchWithJournal, openTab, pressButton } from '../../support/appDriver';
import { repeatItem } from '../../support/builders';
import { createMemoryFiles } from '../../support/memoryFiles';
import { PRO_SETTINGS } from '../../support/testJournal';

const exportJournal = async ({ settings, ...journal }, files = createMemoryFiles()) => {
  await launchWithJournal({ ...journal, settings: { ...PRO_SETTINGS, ...settings } }, { files });
  await openTab('Stats');
  await pressButton('Export');
  return files.textByFileName;
};

const exportRows = async (fileName, journal) =>
  parse((await exportJournal(journal)).get(fileName), { header: true, skipEmptyLines: true }).data;

test('a round has its totals, then each hole', async () => {
  const rows = await exportRows('rounds.csv', { rounds: [{ holeCount: 9, firstHole: 10 }] });
  expect(rows).toMatchObject([
    { course: 'Oak Hollow', score: '45', putts: '18', h1_score: '', h10_score: '5', h18_par: '4' },
  ]);
});

test('a negative number stays a number', async () => {
  expect(await exportRows('rounds.csv', { rounds: [{ totalScore: 70 }] })).toMatchObject([
    { differential: '-2' },
  ]);
});

test('accents, emoji, commas, quotes and line breaks stay inside their cell', async () => {
  const notes = 'Côte, "windy" ⛳\nsecond line';
  expect(await exportRows('sessions.csv', { sessions: [{ notes }] })).toMatchObject([{ notes }]);
});

test.each(['=1+1', '+2 today', '-3\nthrough nine', '@range'])(
  'the note %p stays text',
  async (notes) => {
    expect(await exportRows('sessions.csv', { sessions: [{ notes }] })).toMatchObject([
      { notes: `'${notes}` },
    ]);
  },
);

test('shots and putts share a file, with the unit in each distance column', async () => {
  const sessions = [
    { balls: [{ carryYd: 100 }] },
    { type: 'putting', balls: [{ distanceFt: 4, made: false }] },
  ];
  expect(
    await exportRows('shots.csv', { sessions, settings: { distanceUnit: 'm' } }),
  ).toMatchObject([
    { kind: 'shot', carry_m: '91.44', on_target: '' },
    { kind: 'putt', putt_distance_ft: '4', made: 'no' },
  ]);
});

test('every row is exported across page boundaries', async () => {
  expect(
    await exportRows('shots.csv', { sessions: [{ balls: repeatItem({ strike: 'pure' }, 2001) }] }),
  ).toHaveLength(2001);
});

test('each file starts with a byte order mark', async () => {
  const texts = [...(await exportJournal({})).values()];
  expect(texts.map((text) => text[0])).toEqual(repeatItem('\ufeff', 3));
});

test('says so and keeps the files when sharing is unavailable', async () => {
  const textByFileName = await exportJournal({}, createMemoryFiles({ canShare: false }));
  await pressButton('Share rounds.csv');
  expect(screen.getByText(/^Sharing isn’t available on this device/)).toBeVisible();
  expect(textByFileName.size).toBe(3);
});
