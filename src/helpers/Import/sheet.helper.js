// A sheet is `{ layout, rows }`. sheetRow.helper.js describes a row.
import { parse } from 'papaparse';
import { sortBy } from '../collection.helper';
import { matchHeader } from './header.helper';
import { createRowCollector } from './sheetRow.helper';

const DELIMITERS = [',', ';', '\t', '|'];
const NEWLINE = '\n';
const HEADER_SEARCH_ROW_COUNT = 50;
const CHUNK_LENGTH = 250_000;
// papaparse recognises an opening quote only directly after the delimiter.
const SPACED_QUOTE_PATTERN = /(^|[,;\t|\n]) +(?="(?!"[^,;\t|\n]))/g;

/** Returns the header with the most known columns, with its `delimiter`. */
const findMainHeader = (csv) => {
  const headers = DELIMITERS.flatMap((delimiter) =>
    parse(csv.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline: NEWLINE,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((labels) => ({ ...matchHeader(labels), delimiter })),
  ).filter((header) => header.layout);
  return sortBy(headers, ({ columns }) => -Object.keys(columns).length)[0];
};

const openSheet = (text) => {
  const csv = text.replace(/\r\n?/g, NEWLINE).replace(SPACED_QUOTE_PATTERN, '$1');
  const header = findMainHeader(csv);
  if (!header) return null;
  const { rows, addResults } = createRowCollector(header);
  return {
    csv,
    config: { delimiter: header.delimiter, newline: NEWLINE },
    addResults,
    sheet: { layout: header.layout, rows },
  };
};

/** Returns the sheet in the CSV `text`, or null if it has no usable header. */
export const readSheet = (text) => {
  const reader = openSheet(text);
  if (reader === null) return null;
  reader.addResults(parse(reader.csv, reader.config));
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
          reader.addResults(results);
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
