import { z } from 'zod';
import {
  HOLE_SCORE_RANGE,
  MAX_COURSE_LENGTH,
  MAX_TEES_LENGTH,
  PAR_RANGE,
  RATING_RANGES,
  SLOPE_RANGE,
  TOTAL_SCORE_RANGES,
} from '../constants/limits.constants';
import { HOLES_PER_NINE, HOLES_PER_ROUND, NINES, TEE_LABELS } from '../constants/rounds.constants';
import { hasValidStrokes } from '../helpers/holeEntry.helper';
import { hasFairway } from '../helpers/holeStats.helper';
import { getScoredHolesOutside, isNine } from '../helpers/round.helper';
import { formatHoleNumbers, formatRating } from '../helpers/roundText.helper';
import {
  createEnumSchema,
  createIntegerSchema,
  createNumberField,
  createPlayedOnField,
  createTextSchema,
} from './field.schema';

const isInRange = (value, { min, max }) => value >= min && value <= max;

const describeRatingRange = (holeCount) =>
  `${formatRating(RATING_RANGES[holeCount].min)} to ${formatRating(RATING_RANGES[holeCount].max)}`;

/** True when a nine was given its card's 18-hole rating, which is then halved. */
export const needsHalvedRating = (round) =>
  isNine(round) && isInRange(round.rating, RATING_RANGES[HOLES_PER_ROUND]);

/** Outputs the rating of `holeCount` holes. */
export const createRatingSchema = (holeCount) => {
  const { min, max } = RATING_RANGES[holeCount];
  const alternative = isNine({ holeCount })
    ? `, or the 18-hole rating from ${describeRatingRange(HOLES_PER_ROUND)}`
    : '';
  return z.preprocess(
    (rating) => (needsHalvedRating({ holeCount, rating }) ? rating / 2 : rating),
    z
      .number(`Enter a rating from ${describeRatingRange(holeCount)}${alternative}.`)
      .min(min)
      .max(max),
  );
};

export const slopeSchema = createIntegerSchema(SLOPE_RANGE, 'Slope');

export const createTotalScoreSchema = (holeCount) =>
  createIntegerSchema(TOTAL_SCORE_RANGES[holeCount], 'The total');

const createRoundShape = (holeCount) => ({
  playedOn: z.iso.date(),
  course: z.string().trim().pipe(createTextSchema(MAX_COURSE_LENGTH)),
  tees: z.string().trim().pipe(createTextSchema(MAX_TEES_LENGTH)),
  rating: createRatingSchema(holeCount).nullable(),
  slope: slopeSchema.nullable(),
  holeCount: z.literal(holeCount),
  firstHole: z.literal(isNine({ holeCount }) ? NINES.map((nine) => nine.firstHole) : 1),
  totalScore: createTotalScoreSchema(holeCount).nullable(),
});

const createRoundUnion = (createShape) =>
  z
    .discriminatedUnion(
      'holeCount',
      [HOLES_PER_NINE, HOLES_PER_ROUND].map((holeCount) => z.object(createShape(holeCount))),
    )
    .refine((round) => round.rating !== null || round.slope === null, {
      path: ['rating'],
      error: 'Add the rating too, or leave both blank.',
    })
    .refine((round) => round.slope !== null || round.rating === null, {
      path: ['slope'],
      error: 'Add the slope too, or leave both blank.',
    });

export const roundSchema = createRoundUnion(createRoundShape);

/** `storedHoles` are the holes of the round being edited; shortening it may not drop a score. */
export const createRoundFormSchema = ({ latestDay, isTotalOnly, storedHoles }) =>
  createRoundUnion((holeCount) => {
    const shape = createRoundShape(holeCount);
    return {
      ...shape,
      playedOn: createPlayedOnField(latestDay),
      rating: createNumberField(shape.rating),
      slope: createNumberField(shape.slope),
      totalScore: isTotalOnly
        ? createNumberField(createTotalScoreSchema(holeCount))
        : z.string().transform(() => null),
    };
  }).superRefine((round, context) => {
    const isShortened = round.holeCount < storedHoles.length;
    const droppedHoles = isShortened ? getScoredHolesOutside(storedHoles, round) : [];
    if (droppedHoles.length === 0) return;
    const message = `That would drop your scores on ${formatHoleNumbers(droppedHoles)}. Clear them on the card first.`;
    context.addIssue({ code: 'custom', path: ['firstHole'], message });
  });

const strokeCountRange = { min: 0, max: HOLE_SCORE_RANGE.max - 1 };

export const holeSchema = z
  .object({
    number: createIntegerSchema({ min: 1, max: HOLES_PER_ROUND }, 'The hole'),
    par: createIntegerSchema(PAR_RANGE, 'Par'),
    score: createIntegerSchema(HOLE_SCORE_RANGE, 'The score').nullable().default(null),
    putts: createIntegerSchema(strokeCountRange, 'Putts').nullable().default(null),
    tee: createEnumSchema(TEE_LABELS).nullable().default(null),
    penalties: createIntegerSchema(strokeCountRange, 'Penalties').nullable().default(0),
    greensideBunker: z.boolean().nullable().default(false),
    pickedUp: z.boolean().default(false),
  })
  .refine(hasValidStrokes, {
    path: ['putts'],
    error: 'Putts and penalties together must be below the score.',
  })
  .refine((hole) => hasFairway(hole) || hole.tee === null, {
    path: ['tee'],
    error: 'A par 3 has no fairway.',
  })
  .refine((hole) => !hole.pickedUp || (hole.score !== null && hole.putts === null), {
    path: ['pickedUp'],
    error: 'A picked-up hole has a score and no putts.',
  });
