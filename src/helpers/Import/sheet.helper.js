// A sheet is `{ layout, rows }`. sheetRow.helper.js describes a row.
import { parse } from 'papaparse';
import { sortBy } from '../collection.helper';
import { matchHeader } from './header.helper';
import { createRowCollector } from './sheetRow.helper';

const DELIMITERS = [',', ';', '\t', '|'];
const NEWLINE = '\n';
const HEADER_SEARCH_ROW_COUNT = 50;
const CHUNK_LENGTH = 250_000;

const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;

/**
 * Escapes each cell that starts with a stray quote, which papaparse would extend over the rows
 * below, and removes the spaces before an opening quote, which would hide it from papaparse.
 */
const normalizeQuotes = (csv, delimiter) => {
  const separators = `${delimiter}\\n`;
  const spaces = `[^\\S${separators}]*`;
  const quotedCell = `(?:"[^"]*")+(?=${spaces}(?:[${separators}]|$))`;
  const strayCell = `"[^${separators}]*`;
  return csv.replace(
    new RegExp(`(^|[${separators}])${spaces}(?:(${quotedCell})${spaces}|(${strayCell}))`, 'g'),
    (_, separator, quotedText, strayText) => separator + (quotedText ?? quoteCell(strayText)),
  );
};

/** Returns the header with the most known columns, with its `delimiter`. */
const findMainHeader = (csv) => {
  const headers = DELIMITERS.flatMap((delimiter) =>
    parse(normalizeQuotes(csv.slice(0, CHUNK_LENGTH), delimiter), {
      delimiter,
      newline: NEWLINE,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((labels) => ({ ...matchHeader(labels), delimiter })),
  ).filter((header) => header.layout);
  return sortBy(headers, ({ columns }) => -Object.keys(columns).length)[0];
};

const openSheet = (text) => {
  const csv = text.replace(/\r\n?/g, NEWLINE);
  const header = findMainHeader(csv);
  if (!header) return null;
  const { rows, addRow } = createRowCollector(header);
  return {
    csv: normalizeQuotes(csv, header.delimiter),
    config: { delimiter: header.delimiter, newline: NEWLINE },
    addRow,
    sheet: { layout: header.layout, rows },
  };
};

/** Returns the sheet in the CSV `text`, or null if it has no usable header. */
export const readSheet = (text) => {
  const reader = openSheet(text);
  if (reader === null) return null;
  parse(reader.csv, reader.config).data.forEach(reader.addRow);
  return reader.sheet;
};

/** Like `readSheet`, but reports a 0–1 ratio and yields to the event loop after each chunk. */
export const readSheetInChunks = async (text, onProgress) => {
  const reader = openSheet(text);
  if (reader === null) return null;

  return new Promise((resolve, reject) => {
    parse(reader.csv, {
      ...reader.config,
      chunkSize: CHUNK_LENGTH,
      chunk: (results, parser) => {
        parser.pause();
        try {
          results.data.forEach(reader.addRow);
          onProgress(results.meta.cursor / reader.csv.length);
          setTimeout(parser.resume);
        } catch (error) {
          reject(error);
        }
      },
      complete: () => resolve(reader.sheet),
    });
  });
};
