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

/** Sets `Date` to `localDateTime` (ISO, no zone), from where it keeps running. Timers stay real. */
export const setClock = (localDateTime) => {
  jest.useFakeTimers({ now: new Date(localDateTime), advanceTimers: 1, doNotFake: REAL_APIS });
};
