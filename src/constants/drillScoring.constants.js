// A scoring has the logger's `outcomes` and the `rules` that turn a ball into points. The first
// rule whose `when` values all match wins; `maxCarryError` is a share of the target distance.
import {
  DIRECTION_MISS_LABELS,
  MISS_SIDE_LABELS,
  PUTT_OUTCOMES,
  STRIKE_OUTCOMES,
} from './practice.constants';

const createHitOutcome = (label) => ({ label, variant: 'primary', values: { onTarget: true } });

const createMissOutcome = (miss) => ({ label: DIRECTION_MISS_LABELS[miss], values: { miss } });

const createMissedPuttOutcome = (missSide) => ({
  label: MISS_SIDE_LABELS[missSide],
  values: { made: false, missSide },
});

const ON_TARGET_RULES = [{ when: { onTarget: true }, points: 1 }];

export const HOLED_SCORING = {
  description: 'One point for each putt holed.',
  outcomes: PUTT_OUTCOMES,
  rules: [{ when: { made: true }, points: 1 }],
};

export const PACE_SCORING = {
  description:
    'Three points if it drops. Two if it stops within a putter’s length: tap the side of the hole it is on. Otherwise tap Short or Long, for none.',
  outcomes: [
    ...['short', 'low'].map(createMissedPuttOutcome),
    PUTT_OUTCOMES[0],
    ...['high', 'long'].map(createMissedPuttOutcome),
  ],
  rules: [
    { when: { made: true }, points: 3 },
    { when: { missSide: 'low' }, points: 2 },
    { when: { missSide: 'high' }, points: 2 },
  ],
};

export const PROXIMITY_SCORING = {
  description: 'One point for each ball that finishes close.',
  outcomes: [
    createHitOutcome('Close'),
    ...['short', 'long'].map(createMissOutcome),
    { label: 'Wide', values: { onTarget: false } },
  ],
  rules: ON_TARGET_RULES,
};

export const GREEN_SCORING = {
  description: 'One point for each ball that would hold the green.',
  outcomes: [
    ...['left', 'short'].map(createMissOutcome),
    createHitOutcome('Hit'),
    ...['long', 'right'].map(createMissOutcome),
  ],
  rules: ON_TARGET_RULES,
};

export const FAIRWAY_SCORING = {
  description: 'One point for each fairway.',
  outcomes: [createMissOutcome('left'), createHitOutcome('Fairway'), createMissOutcome('right')],
  rules: ON_TARGET_RULES,
};

export const STRIKE_SCORING = {
  description: 'Two points for a pure strike and one for a solid one.',
  outcomes: STRIKE_OUTCOMES,
  rules: [
    { when: { strike: 'pure' }, points: 2 },
    { when: { strike: 'solid' }, points: 1 },
  ],
};

/** With no `outcomes`, the logger asks for each ball's carry. */
export const CARRY_SCORING = {
  description:
    'Three points for a carry within 5% of the number, two within 10% and one within 20%.',
  outcomes: null,
  rules: [
    { maxCarryError: 0.05, points: 3 },
    { maxCarryError: 0.1, points: 2 },
    { maxCarryError: 0.2, points: 1 },
  ],
};
