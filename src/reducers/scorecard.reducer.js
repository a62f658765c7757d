/** Applies a committed change from scorecard.db.js to the round on screen. */
export const applyHoleChange = (round, { hole, canUndo }) => ({
  ...round,
  holes: round.holes.map((storedHole) => (storedHole.id === hole.id ? hole : storedHole)),
  canUndo,
});
