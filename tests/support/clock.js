const REAL_APIS = [
  'cancelAnimationFrame',
  'cancelIdleCallback',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

/**
 * Sets `Date` to `localDateTime` (ISO, no zone). It runs on unless `isFrozen`; timers stay real.
 */
export const setClock = (localDateTime, { isFrozen = false } = {}) => {
  jest.useFakeTimers({
    now: new Date(localDateTime),
    advanceTimers: isFrozen ? false : 1,
    doNotFake: REAL_APIS,
  });
};
