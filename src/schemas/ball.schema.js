import { z } from 'zod';
import { MAX_CARRY_YD, MAX_TARGET_LENGTH } from '../constants/limits.constants';
import {
  MISS_LABELS,
  MISS_SIDE_LABELS,
  PUTT_DISTANCE_SCALES,
  SHAPE_LABELS,
  STRIKE_LABELS,
  SWING_LABELS,
} from '../constants/practice.constants';
import { UNITS } from '../constants/units.constants';
import { parseDecimal } from '../helpers/number.helper';
import { isDirectionMiss } from '../helpers/shot.helper';
import {
  createDistanceField,
  createEnumSchema,
  createTextSchema,
  createYardsSchema,
  idSchema,
  timestampSchema,
} from './field.schema';

const allowUnknown = (schema) => schema.nullable().default(null);

const carryYdSchema = createYardsSchema(MAX_CARRY_YD, UNITS.YARDS);
const targetTextSchema = createTextSchema(MAX_TARGET_LENGTH);

export const shotSchema = z
  .object({
    sessionId: idSchema,
    clubId: allowUnknown(idSchema),
    targetText: allowUnknown(targetTextSchema),
    targetYd: allowUnknown(carryYdSchema),
    swing: createEnumSchema(SWING_LABELS).default('full'),
    strike: allowUnknown(createEnumSchema(STRIKE_LABELS)),
    onTarget: allowUnknown(z.boolean()),
    shape: allowUnknown(createEnumSchema(SHAPE_LABELS)),
    miss: allowUnknown(createEnumSchema(MISS_LABELS)),
    carryYd: allowUnknown(carryYdSchema),
    drillStep: allowUnknown(z.int().nonnegative()),
    createdAt: timestampSchema,
  })
  .refine((shot) => !(shot.onTarget && isDirectionMiss(shot.miss)), { path: ['miss'] });

export const puttSchema = z
  .object({
    sessionId: idSchema,
    distanceFt: z.number().min(PUTT_DISTANCE_SCALES.ft.min).max(PUTT_DISTANCE_SCALES.ft.max),
    made: z.boolean(),
    missSide: allowUnknown(createEnumSchema(MISS_SIDE_LABELS)),
    drillStep: allowUnknown(z.int().nonnegative()),
    createdAt: timestampSchema,
  })
  .refine((putt) => !(putt.made && putt.missSide), { path: ['missSide'] });

export const createCarryField = (unit, storedYd) =>
  createDistanceField({ maxYd: MAX_CARRY_YD, unit, storedYd });

export const createRequiredCarryField = (unit) =>
  createCarryField(unit, null).pipe(createYardsSchema(MAX_CARRY_YD, unit));

// A number alone, or followed by the current unit, is a distance. Anything else is text.
const splitTarget = (text, unit) => {
  const distanceText = text.replace(new RegExp(`(\\d)\\s*${unit}s?$`, 'i'), '$1');
  return Number.isNaN(parseDecimal(distanceText))
    ? { targetText: text, targetYd: '' }
    : { targetText: null, targetYd: distanceText };
};

/** One typed field that outputs `{ targetText, targetYd }`. */
export const createTargetField = (unit, storedYd) => {
  const targetSchema = z.object({
    targetText: targetTextSchema.nullable(),
    targetYd: createCarryField(unit, storedYd),
  });
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const { data, error } = targetSchema.safeParse(splitTarget(text, unit));
      if (error) context.addIssue(error.issues[0].message);
      return data;
    });
};
