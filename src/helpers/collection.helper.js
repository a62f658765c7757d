export const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + (getValue(item) ?? 0), 0);

export const countWhere = (items, predicate) => items.filter(predicate).length;

/** Returns a Map from each key to its items, in first-seen order. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
};

/** Returns a copy of `items`, stably sorted by ascending numeric `getValue`. */
export const sortBy = (items, getValue) =>
  [...items].sort((first, second) => getValue(first) - getValue(second));

export const findById = (items, id) => items.find((item) => item.id === id);

/** Returns `length` consecutive integers from `start`. */
export const createRange = (start, length) => Array.from({ length }, (_, index) => start + index);

export const splitIntoChunks = (items, chunkSize) =>
  createRange(0, Math.ceil(items.length / chunkSize)).map((chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );

/** Converts a `{ value: label }` map to a list of `{ value, label }`. */
export const createOptions = (labels) =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

/** Returns an option for each integer from `min` to `max`, spoken as "<subject> <integer>". */
export const createNumberOptions = ({ min, max }, subject) =>
  createRange(min, max - min + 1).map((value) => ({
    value,
    label: String(value),
    accessibleName: `${subject} ${value}`,
  }));

/** True when applying `changes` would alter `row`. */
export const hasChanges = (row, changes) =>
  Object.entries(changes).some(([key, value]) => row[key] !== value);
