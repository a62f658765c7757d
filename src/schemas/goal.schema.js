import { z } from 'zod';
import { GOAL_METRICS } from '../constants/goals.constants';
import { formatHandicap } from '../helpers/handicap.helper';
import { parseDecimal } from '../helpers/number.helper';
import { createDayField, createIntegerSchema } from './field.schema';

// "+2" is a plus handicap, stored as -2. A typed minus is ambiguous and is rejected.
const parseHandicap = (text) => {
  if (text.includes('-')) return NaN;
  const value = parseDecimal(text);
  return text.includes('+') ? 0 - value : value;
};

const createTargetSchema = (metric) => {
  const { range } = GOAL_METRICS[metric];
  if (metric === 'weekly_minutes') return createIntegerSchema(range, 'The target');
  const formatLimit = metric === 'handicap' ? formatHandicap : String;
  return z
    .number(`Enter a target from ${formatLimit(range.min)} to ${formatLimit(range.max)}.`)
    .min(range.min)
    .max(range.max)
    .multipleOf(0.1, 'Use one decimal place at most.');
};

const createGoalUnion = (createShape) =>
  z.discriminatedUnion(
    'metric',
    Object.keys(GOAL_METRICS).map((metric) =>
      z.object({ metric: z.literal(metric), ...createShape(metric) }),
    ),
  );

export const goalSchema = createGoalUnion((metric) => ({
  target: createTargetSchema(metric),
  deadline: z.iso.date().nullable(),
}));

/** A deadline in the past is accepted only if it is the unchanged `storedDeadline`. */
export const createGoalFormSchema = ({ today, storedDeadline }) =>
  createGoalUnion((metric) => ({
    target: z
      .string()
      .transform(metric === 'handicap' ? parseHandicap : parseDecimal)
      .pipe(createTargetSchema(metric)),
    deadline: z.preprocess(
      (text) => text.trim() || null,
      createDayField(today)
        .refine(
          (day) => day >= today || day === storedDeadline,
          'The deadline can’t be in the past.',
        )
        .nullable(),
    ),
  }));
