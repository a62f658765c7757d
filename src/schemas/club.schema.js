import { z } from 'zod';
import { CLUB_KIND_LABELS } from '../constants/clubs.constants';
import {
  LOFT_RANGE,
  MAX_CARRY_YD,
  MAX_CLUB_NAME_LENGTH,
  MAX_TOTAL_YD,
} from '../constants/limits.constants';
import { UNITS } from '../constants/units.constants';
import { normalizeText } from '../helpers/text.helper';
import {
  createDistanceField,
  createEnumSchema,
  createNumberField,
  createTextSchema,
  createYardsSchema,
  idSchema,
} from './field.schema';

const CLUB_SHAPE = {
  name: z
    .string()
    .trim()
    .min(1, 'Give the club a name.')
    .pipe(createTextSchema(MAX_CLUB_NAME_LENGTH)),
  kind: createEnumSchema(CLUB_KIND_LABELS),
  loft: z
    .number(`Enter a loft from ${LOFT_RANGE.min} to ${LOFT_RANGE.max} degrees.`)
    .min(LOFT_RANGE.min)
    .max(LOFT_RANGE.max)
    .nullable(),
  carryYd: createYardsSchema(MAX_CARRY_YD, UNITS.YARDS).nullable(),
  totalYd: createYardsSchema(MAX_TOTAL_YD, UNITS.YARDS).nullable(),
};

const createClubObject = (shape) =>
  z
    .object(shape)
    .refine(({ carryYd, totalYd }) => carryYd === null || totalYd === null || totalYd >= carryYd, {
      path: ['totalYd'],
      error: 'The total can’t be below the carry.',
    });

const createDistanceFields = (club, unit) => ({
  carryYd: createDistanceField({ maxYd: MAX_CARRY_YD, unit, storedYd: club.carryYd }),
  totalYd: createDistanceField({ maxYd: MAX_TOTAL_YD, unit, storedYd: club.totalYd }),
});

// "7 Iron" and "7-iron" are the same name.
const getNameKey = (name) => normalizeText(name).replace(/[ -]/g, '');

export const clubSchema = createClubObject(CLUB_SHAPE);

export const createClubFormSchema = ({ club, otherClubs, unit }) =>
  createClubObject({
    ...CLUB_SHAPE,
    name: CLUB_SHAPE.name.superRefine((name, context) => {
      const duplicate = otherClubs.find(
        (otherClub) => getNameKey(otherClub.name) === getNameKey(name),
      );
      if (duplicate) {
        context.addIssue(
          `You already have a ${duplicate.retired ? 'retired ' : ''}club with this name.`,
        );
      }
    }),
    loft: createNumberField(CLUB_SHAPE.loft),
    ...createDistanceFields(club, unit),
  });

/** The form that edits the carry and total of all `clubs` at once. */
export const createDistancesFormSchema = (clubs, unit) =>
  z.object({
    clubs: z.tuple(
      clubs.map((club) => createClubObject({ id: idSchema, ...createDistanceFields(club, unit) })),
    ),
  });
