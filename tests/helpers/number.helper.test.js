import { parseDecimal } from '../../src/helpers/number.helper';

test.each([
  ['71.4', 71.4],
  ['71,4', 71.4],
  ['  150 ', 150],
  ['', null],
  ['1e2', NaN],
  ['0x10', NaN],
  ['1 50', NaN],
  ['1,2.3', NaN],
  ['Infinity', NaN],
])('parseDecimal(%p) is %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
