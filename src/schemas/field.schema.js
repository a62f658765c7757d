// Building blocks for form fields. A field schema takes typed text and outputs the stored value.
import { z } from 'zod';
import { EARLIEST_DAY } from '../constants/defaults.constants';
import { formatDay, parseTypedDay } from '../helpers/day.helper';
import { formatInteger } from '../helpers/format.helper';
import { parseDecimal, roundDecimal } from '../helpers/number.helper';
import { convertFromYards, convertToYards, getDisplayDistance } from '../helpers/units.helper';

export const idSchema = z.int().positive();

const MAX_DATE_MS = 8.64e15;

export const timestampSchema = z.int().min(-MAX_DATE_MS).max(MAX_DATE_MS);

export const createEnumSchema = (labels) => z.enum(Object.keys(labels));

export const createTextSchema = (maxLength) =>
  z.string().max(maxLength, `Keep this to ${formatInteger(maxLength)} characters or fewer.`);

export const createIntegerSchema = ({ min, max }, subject) =>
  z.int(`${subject} must be a whole number from ${min} to ${max}.`).min(min).max(max);

/** Parses typed text as a decimal (blank is null), then applies `numberSchema`. */
export const createNumberField = (numberSchema) =>
  z.string().transform(parseDecimal).pipe(numberSchema);

/** A positive distance in yards. Its message states `maxYd` in `unit`. */
export const createYardsSchema = (maxYd, unit) => {
  const limit = roundDecimal(convertFromYards(maxYd, unit), 2);
  return z.number(`Enter a distance above 0 and up to ${limit} ${unit}.`).positive().max(maxYd);
};

/**
 * An optional distance typed in `unit`; outputs yards. Text equal to the rounded display of
 * `storedYd` outputs `storedYd` itself, so saving an untouched field changes nothing.
 */
export const createDistanceField = ({ maxYd, unit, storedYd }) =>
  z
    .string()
    .transform((text) => {
      const distance = parseDecimal(text);
      if (distance === null) return null;
      return distance === getDisplayDistance(storedYd, unit)
        ? storedYd
        : convertToYards(distance, unit);
    })
    .pipe(createYardsSchema(maxYd, unit).nullable());

/** A typed date; outputs a day. `exampleDay` appears in the message. */
export const createDayField = (exampleDay) =>
  z
    .string()
    .transform(parseTypedDay)
    .pipe(z.string(`Enter a date like ${formatDay(exampleDay)}.`));

export const createPlayedOnSchema = (latestDay) =>
  z
    .string()
    .refine((day) => day >= EARLIEST_DAY, `Choose a date from ${formatDay(EARLIEST_DAY)} on.`)
    .refine(
      (day) => day <= latestDay,
      `The date can’t be in the future. Choose ${formatDay(latestDay)} or earlier.`,
    );

export const createPlayedOnField = (latestDay) =>
  createDayField(latestDay).pipe(createPlayedOnSchema(latestDay));
