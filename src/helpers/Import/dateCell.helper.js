import dayjs from 'dayjs';
import { addDays, parseTypedDay } from '../day.helper';

const SECONDS_PER_DAY = 86_400;
const SPREADSHEET_EPOCH_DAY = '1899-12-30';
const LAST_TWO_DIGIT_YEAR = 68;

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const MONTH_PATTERN = new RegExp(MONTH, 'i');
const TITLE_DATE_PATTERN = new RegExp(
  [
    '\\d{4}([-/.])\\d{1,2}\\1\\d{1,2}',
    '\\d{1,2}([-/.])\\d{1,2}\\2\\d{4}',
    '\\d{1,2}([-/])\\d{1,2}\\3\\d{2}',
    `\\d{1,2}(?:st|nd|rd|th)?[ -]${MONTH}[a-z]*[ ,.-]+\\d{4}`,
    `${MONTH}[a-z]*[ .-]+\\d{1,2}(?:st|nd|rd|th)?[ ,-]+\\d{4}`,
  ].join('|'),
  'i',
);
const TIME_PATTERN =
  /T?(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b\.?)?(?: ?(?:Z|UTC|GMT))?(?: ?[+-]\d{2}(?::?\d{2})?$)?/i;
// Midnight UTC is how a date with no time is often written, so it is not converted.
const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T(?!00:00:00)[\d:.]+Z$/;
const SERIAL_PATTERN = /^(\d{5})(?:[.,](\d+))?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

const findSecondOfDay = (text) => {
  const match = text.match(TIME_PATTERN);
  if (!match) return null;
  const [, hour, minute, second = 0, meridiem] = match;
  const afternoonOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem ? (hour % 12) + afternoonOffset : Number(hour);
  return (hourOfDay * 60 + Number(minute)) * 60 + Number(second);
};

/** Splits a cell into `{ dateText, secondOfDay }`. `secondOfDay` is null if it has no time. */
export const splitDateTime = (cell = '') => {
  const [, serialDay, fraction] = cell.match(SERIAL_PATTERN) ?? [];
  if (serialDay) {
    const secondOfDay = fraction ? Math.round(Number(`0.${fraction}`) * SECONDS_PER_DAY) : null;
    return { dateText: serialDay, secondOfDay };
  }
  const text = UTC_TIMESTAMP_PATTERN.test(cell) ? dayjs(cell).format('YYYY-MM-DD HH:mm:ss') : cell;
  return { dateText: text.replace(TIME_PATTERN, '').trim(), secondOfDay: findSecondOfDay(text) };
};

/** Returns the `{ dateText, secondOfDay }` inside a `title`, or null if it holds no date. */
export const findTitleDate = (title) => {
  const match = title.match(TITLE_DATE_PATTERN);
  return match && { dateText: match[0], secondOfDay: findSecondOfDay(title) };
};

const expandYear = (year) => {
  if (year.length !== 2) return year;
  return `${Number(year) > LAST_TWO_DIGIT_YEAR ? 19 : 20}${year}`;
};

const parseNumericDay = (year, month, dayOfMonth) =>
  parseTypedDay(`${expandYear(year)}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`);

const parseDay = (dateText, isDayFirst) => {
  if (SERIAL_PATTERN.test(dateText)) return addDays(SPREADSHEET_EPOCH_DAY, Number(dateText));

  const numbers = dateText.replace(COMPACT_DATE_PATTERN, '$1-$2-$3').match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const monthName = dateText.match(MONTH_PATTERN)?.[0];
  if (monthName && numbers.length === 2) {
    const [year, dayOfMonth] = first.length === 4 ? [first, second] : [second, first];
    return parseTypedDay(`${dayOfMonth} ${monthName} ${expandYear(year)}`);
  }
  if (numbers.length !== 3) return null;
  if (first.length === 4) return parseNumericDay(first, second, third);
  return isDayFirst ? parseNumericDay(third, second, first) : parseNumericDay(third, first, second);
};

/** Returns the day that `dateText` means in each date order, or null where it is not a date. */
export const parseDayReadings = (dateText) => ({
  dayFirst: parseDay(dateText, true),
  monthFirst: parseDay(dateText, false),
});
