// A row note is `{ rowNumbers, text, example }`: why rows are skipped, or how they are adjusted.
import { groupBy, sortBy } from '../collection.helper';

const MAX_EXAMPLE_LENGTH = 30;

/** `example` is the cell that caused the note, if there is one. */
export const createRowNote = ({ rowNumbers }, text, example = '') => ({
  rowNumbers,
  text,
  example: example.slice(0, MAX_EXAMPLE_LENGTH),
});

const createRowRanges = (rowNumbers) => {
  const ranges = [];
  for (const rowNumber of sortBy(rowNumbers, Number)) {
    if (ranges.at(-1)?.last === rowNumber - 1) ranges.at(-1).last = rowNumber;
    else ranges.push({ first: rowNumber, last: rowNumber });
  }
  return ranges;
};

/** Merges the `notes` that share a text into `{ text, example, rowCount, ranges }`. */
export const groupRowNotes = (notes) =>
  [...groupBy(notes, (note) => note.text)].map(([text, group]) => {
    const rowNumbers = [...new Set(group.flatMap((note) => note.rowNumbers))];
    return {
      text,
      example: group[0].example,
      rowCount: rowNumbers.length,
      ranges: createRowRanges(rowNumbers),
    };
  });
