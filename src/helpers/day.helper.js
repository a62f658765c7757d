// A "day" is a local calendar date as YYYY-MM-DD. Arithmetic on days runs in UTC, so time zones
// and daylight saving cannot shift them.
import dayjs, { extend } from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';

extend(customParseFormat);
extend(utc);

const DAY_FORMAT = 'YYYY-MM-DD';
const DISPLAY_FORMAT = 'D MMM YYYY';
// All-numeric day/month orders are ambiguous, so they are not accepted.
const TYPED_FORMATS = [
  DAY_FORMAT,
  ...['MMM', 'MMMM'].flatMap((month) => [`D ${month} YYYY`, `DD ${month} YYYY`, `${month} D YYYY`]),
];

export const DAYS_PER_WEEK = 7;
export const MS_PER_MINUTE = 60_000;

/** Returns the day of `time` (a Date or epoch milliseconds) in the device's time zone. */
export const getLocalDay = (time) => dayjs(time).format(DAY_FORMAT);

export const getLocalMidnight = (day) => dayjs(day).toDate();

export const formatDay = (day, format = DISPLAY_FORMAT) => dayjs.utc(day).format(format);

export const addDays = (day, dayCount) => dayjs.utc(day).add(dayCount, 'day').format(DAY_FORMAT);

export const countDaysBetween = (fromDay, toDay) =>
  dayjs.utc(toDay).diff(dayjs.utc(fromDay), 'day');

export const getLaterDay = (firstDay, secondDay) => (firstDay > secondDay ? firstDay : secondDay);

/** Returns the Monday of the week that contains `day`. */
export const getWeekStart = (day) => addDays(day, -((dayjs.utc(day).day() + 6) % DAYS_PER_WEEK));

/** Parses a date typed in a form. Returns null if it is not a real date in a known format. */
export const parseTypedDay = (text) => {
  const titleCaseText = text
    .trim()
    .toLowerCase()
    .replace(/[\s,]+/g, ' ')
    .replace(/[a-z]/, (letter) => letter.toUpperCase());
  const date = TYPED_FORMATS.map((format) => dayjs.utc(titleCaseText, format, true)).find(
    (candidate) => candidate.isValid(),
  );
  return date ? date.format(DAY_FORMAT) : null;
};
