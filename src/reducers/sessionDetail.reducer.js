import { sortBy } from '../helpers/collection.helper';

/** Applies a committed change from balls.db.js to a session detail. */
export const applyBallChange = (detail, { ballId, ball, canUndo }) => {
  const otherBalls = detail.balls.filter(({ id }) => id !== ballId);
  const balls = ball === null ? otherBalls : sortBy([...otherBalls, ball], ({ id }) => id);
  return { ...detail, balls, canUndo };
};
