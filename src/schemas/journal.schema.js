import { z } from 'zod';
import {
  MAX_JOURNAL_TEXT_LENGTH,
  MAX_SESSION_MINUTES,
  MAX_STAR_COUNT,
} from '../constants/limits.constants';
import {
  createIntegerSchema,
  createNumberField,
  createPlayedOnField,
  createTextSchema,
} from './field.schema';

const starCountSchema = z.int().min(1).max(MAX_STAR_COUNT).nullable();
const journalTextSchema = createTextSchema(MAX_JOURNAL_TEXT_LENGTH);

export const journalSchema = z.object({
  rating: starCountSchema,
  mood: starCountSchema,
  energy: starCountSchema,
  playedOn: z.iso.date(),
  durationMin: createIntegerSchema({ min: 1, max: MAX_SESSION_MINUTES }, 'Minutes').nullable(),
  swingThought: journalTextSchema,
  clicked: journalTextSchema,
  nextWork: journalTextSchema,
  notes: journalTextSchema,
});

export const createJournalFormSchema = (latestDay) =>
  journalSchema.extend({
    playedOn: createPlayedOnField(latestDay),
    durationMin: createNumberField(journalSchema.shape.durationMin),
  });
