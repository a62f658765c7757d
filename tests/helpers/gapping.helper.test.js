import { analyzeGapping } from '../../src/helpers/gapping.helper';

const buildBag = (clubs) =>
  clubs.map((club, index) => ({
    id: index,
    sortOrder: index,
    kind: 'iron',
    loft: null,
    retired: false,
    carryYd: 100,
    ...club,
  }));

const getChartedIds = (clubs) => analyzeGapping(buildBag(clubs)).map(({ club }) => club.id);

test.each([
  [150.3, 130.3, null],
  [150, 129.9, 'gap'],
  [130.7, 125.7, null],
  [150, 145.1, 'overlap'],
  [150, 150, 'overlap'],
  [150, 151, 'outOfOrder'],
])('%d yd above %d yd is flagged as %p', (upperYd, lowerYd, expected) => {
  expect(analyzeGapping(buildBag([{ carryYd: upperYd }, { carryYd: lowerYd }]))[1].flag).toBe(
    expected,
  );
});

test('sorts by loft when every charted club has one', () => {
  expect(getChartedIds([{ loft: 40 }, { loft: 30 }, { carryYd: null }])).toEqual([1, 0]);
});

test('sorts by bag order when a loft is missing', () => {
  expect(getChartedIds([{ loft: 40 }, { loft: 30 }, {}])).toEqual([0, 1, 2]);
});

test('leaves out the putter, retired clubs and clubs with no carry', () => {
  expect(getChartedIds([{ kind: 'putter' }, { retired: true }, { carryYd: null }, {}])).toEqual([
    3,
  ]);
});
