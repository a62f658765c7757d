import { findSavedPars } from '../../src/helpers/course.helper';

const DEFAULT_CARD = { course: 'Oak Hollow', pars: { 1: 4, 2: 4 } };

test('a course saved with only par 4s still supplies its pars', () => {
  expect(findSavedPars([DEFAULT_CARD], 'oak hollow')).toEqual({ 1: 4, 2: 4 });
});

test('an older card with set pars takes precedence over a newer default one', () => {
  const olderCard = { course: 'Oak Hollow', pars: { 1: 3, 2: 4 } };
  expect(findSavedPars([DEFAULT_CARD, olderCard], 'Oak Hollow')).toEqual({ 1: 3, 2: 4 });
});
