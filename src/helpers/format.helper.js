import { roundDecimal } from './number.helper';

export const NO_VALUE = '—';

const replaceMinusSign = (text) => text.replace('-', '−');

export const formatInteger = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

/** formatCount(1, 'shot') is "1 shot"; formatCount(1200, 'shot') is "1,200 shots". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Formats with exactly one decimal. */
export const formatTenths = (value) =>
  value === null ? NO_VALUE : replaceMinusSign(roundDecimal(value, 1).toFixed(1));

/** Formats a 0–1 `ratio` as a whole percentage. */
export const formatPercent = (ratio) =>
  ratio === null ? NO_VALUE : `${roundDecimal(ratio * 100, 0)}%`;

/** Formats a nullable number as the text of an input field. */
export const formatFieldNumber = (value) => (value === null ? '' : String(value));

/** formatList([7, 9, 12]) is "7, 9 and 12". */
export const formatList = (items) =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** Joins the truthy `parts` with a middle dot. */
export const joinParts = (parts) => parts.filter(Boolean).join(' · ');
