import { z } from 'zod';
import { WEEKLY_MINUTES_RANGE } from '../constants/limits.constants';
import { createIntegerSchema, createNumberField } from './field.schema';

export const weeklyTargetSchema = z.object({
  startsOn: z.iso.date(),
  targetMin: createIntegerSchema(WEEKLY_MINUTES_RANGE, 'The target'),
});

export const weeklyTargetField = createNumberField(weeklyTargetSchema.shape.targetMin);
