const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// Absorbs binary floating-point error, so that 2.45 stored as 2.4499999 still rounds up.
const ROUNDING_EPSILON = 1e-9;

/** Parses a typed decimal with a point or a comma. Returns null if blank, NaN if malformed. */
export const parseDecimal = (text) => {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
};

/** Rounds to `digitCount` decimals with ties toward +Infinity. Never returns -0. */
export const roundDecimal = (value, digitCount) => {
  const scale = 10 ** digitCount;
  return Math.floor(value * scale + 0.5 + ROUNDING_EPSILON) / scale;
};

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns null when `denominator` is 0. */
export const getRatio = (numerator, denominator) =>
  denominator === 0 ? null : numerator / denominator;

/** Interpolates `yKey` linearly at `x` in `rows` sorted by `xKey`, clamped to the end rows. */
export const interpolateTable = (rows, { xKey, yKey, x }) => {
  const upperIndex = rows.findIndex((row) => row[xKey] >= x);
  if (upperIndex === -1) return rows.at(-1)[yKey];
  if (upperIndex === 0) return rows[0][yKey];

  const lower = rows[upperIndex - 1];
  const upper = rows[upperIndex];
  const fraction = (x - lower[xKey]) / (upper[xKey] - lower[xKey]);
  return lower[yKey] + fraction * (upper[yKey] - lower[yKey]);
};
