import { createRange } from '../../../src/helpers/collection.helper';
import { readSheet, readSheetInChunks } from '../../../src/helpers/Import/sheet.helper';

const LONG_TEXT = [
  'Club,Carry,Note',
  ...createRange(1, 600).map((index) => `"7i","${index / 2}","${'one, two\n'.repeat(120)}"`),
].join('\n');

test('reading in chunks gives the same sheet as reading at once', async () => {
  const sheet = await readSheetInChunks(LONG_TEXT, () => {});

  expect(sheet.rows).toHaveLength(600);
  expect(sheet).toEqual(readSheet(LONG_TEXT));
});

test('reading in chunks reports progress up to 1', async () => {
  const ratios = [];
  await readSheetInChunks(LONG_TEXT, (ratio) => ratios.push(ratio));

  expect(ratios[0]).toBeLessThan(0.5);
  expect(ratios.at(-1)).toBe(1);
});
