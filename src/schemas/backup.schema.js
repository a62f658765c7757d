import { z } from 'zod';
import { DRILLS } from '../constants/drills.constants';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../constants/files.constants';
import { PRACTICE_TYPE_LABELS } from '../constants/practice.constants';
import { TABLES } from '../constants/tables.constants';
import { UNITS } from '../constants/units.constants';
import { puttSchema, shotSchema } from './ball.schema';
import { clubSchema } from './club.schema';
import { createEnumSchema, idSchema, timestampSchema } from './field.schema';
import { goalSchema } from './goal.schema';
import { journalSchema } from './journal.schema';
import { holeSchema, roundSchema } from './round.schema';
import { weeklyTargetSchema } from './settings.schema';

const practiceTypeSchema = createEnumSchema(PRACTICE_TYPE_LABELS);

/** The row schema of each table in a backup, parents before the tables that reference them. */
export const BACKUP_ROW_SCHEMAS = {
  [TABLES.WEEKLY_TARGETS]: weeklyTargetSchema,
  [TABLES.CLUBS]: clubSchema.safeExtend({ id: idSchema, sortOrder: z.int(), retired: z.boolean() }),
  [TABLES.CLUB_ALIASES]: z.object({ alias: z.string(), clubId: idSchema }),
  [TABLES.CLUB_SELECTIONS]: z.object({
    clubId: idSchema,
    practiceType: practiceTypeSchema,
    targetText: shotSchema.shape.targetText,
    targetYd: shotSchema.shape.targetYd,
    selectedAt: timestampSchema,
  }),
  [TABLES.SESSIONS]: journalSchema.extend({
    id: idSchema,
    type: practiceTypeSchema,
    startedAt: timestampSchema,
    drillId: z.enum(DRILLS.map(({ id }) => id)).nullable(),
    complete: z.boolean(),
    journalOpenedAt: timestampSchema.nullable(),
    selectedSwing: shotSchema.shape.swing,
    selectedDistanceFt: puttSchema.shape.distanceFt.nullable(),
  }),
  [TABLES.SHOTS]: shotSchema.safeExtend({ id: idSchema }),
  [TABLES.PUTTS]: puttSchema.safeExtend({ id: idSchema }),
  [TABLES.ROUNDS]: roundSchema.and(
    z.object({
      id: idSchema,
      currentHole: holeSchema.shape.number,
      startedAt: timestampSchema,
      completedAt: timestampSchema.nullable(),
    }),
  ),
  [TABLES.HOLES]: holeSchema.safeExtend({ id: idSchema, roundId: idSchema }),
  [TABLES.GOALS]: goalSchema.and(
    z.object({
      id: idSchema,
      startsOn: z.iso.date(),
      startedAt: timestampSchema,
      archived: z.boolean(),
    }),
  ),
};

export const BACKUP_TABLES = Object.keys(BACKUP_ROW_SCHEMAS);

/** Pro and the reminder belong to the phone, so `settings` holds only the units. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  settings: z.object({
    distanceUnit: z.enum([UNITS.YARDS, UNITS.METRES]),
    puttUnit: z.enum([UNITS.FEET, UNITS.METRES]),
  }),
  rowCounts: z.record(z.enum(BACKUP_TABLES), z.int().nonnegative()),
});

export const backupPageSchema = z.object({
  table: z.enum(BACKUP_TABLES),
  columns: z.array(z.string()),
  rows: z.array(z.custom(Array.isArray)).nonempty(),
});
