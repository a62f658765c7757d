// Each step returns its part of the round with `noteTexts`, or else a `skipReason`.
import { ROUND_NOTES, SKIP_REASONS } from '../constants/import.constants';
import {
  MAX_COURSE_LENGTH,
  MAX_TEES_LENGTH,
  TOTAL_SCORE_RANGES,
} from '../constants/limits.constants';
import { parseBooleanCell, parseNumberCell } from '../helpers/Import/cell.helper';
import { findCardLength, findTotalLength } from '../helpers/Import/roundLength.helper';
import { getRunningTotals, getScoredHoles, isNine } from '../helpers/round.helper';
import {
  createRatingSchema,
  createTotalScoreSchema,
  needsHalvedRating,
  slopeSchema,
} from '../schemas/round.schema';
import { createCard, getKnownPars } from './holeImport.service';

const UNRATED = { rating: null, slope: null };

/** The rating cell may hold both figures, as "71.2/128". */
const parseRatingCells = (values) => {
  const [ratingText, slopeText] = (values.rating ?? '').split('/');
  return { rating: parseNumberCell(ratingText), slope: parseNumberCell(values.slope || slopeText) };
};

const validateRating = (values, holeCount) => {
  const { rating, slope } = parseRatingCells(values);
  if (rating === null && slope === null) return { ...UNRATED, noteTexts: [] };
  if (rating === null || slope === null) {
    return { ...UNRATED, noteTexts: [ROUND_NOTES.INCOMPLETE_RATING] };
  }

  const { data: validRating } = createRatingSchema(holeCount).safeParse(rating);
  if (!validRating || !slopeSchema.safeParse(slope).success) {
    return { ...UNRATED, noteTexts: [ROUND_NOTES.INVALID_RATING] };
  }
  const isHalved = needsHalvedRating({ holeCount, rating });
  return { rating: validRating, slope, noteTexts: [isHalved && ROUND_NOTES.HALVED_RATING] };
};

const validateTotal = (length, totalScore, noteTexts) => {
  if (!(length.holeCount in TOTAL_SCORE_RANGES)) {
    return { skipReason: SKIP_REASONS.INVALID_HOLE_COUNT };
  }
  if (!createTotalScoreSchema(length.holeCount).safeParse(totalScore).success) {
    return { skipReason: SKIP_REASONS.INVALID_TOTAL };
  }
  return { ...length, totalScore, holes: [], noteTexts };
};

const scoreFromTotal = (values) => {
  const totalScore = parseNumberCell(values.roundScore);
  if (totalScore === null) return { skipReason: SKIP_REASONS.NO_SCORE };
  const { rating } = parseRatingCells(values);
  const { isAssumed, ...length } = findTotalLength(values, { rating, totalScore });
  return validateTotal(length, totalScore, [
    isAssumed && (isNine(length) ? ROUND_NOTES.ASSUMED_NINE : ROUND_NOTES.ASSUMED_FULL_ROUND),
    (values.putts || values.tee) && ROUND_NOTES.TOTAL_ONLY_STATS,
  ]);
};

const scoreFromHoles = (values, holes, coursePars) => {
  const length = findCardLength(values, holes);
  const pars = { ...coursePars, ...getKnownPars(holes) };
  const card = createCard(length, holes, pars);
  const { scoredCount, strokes } = getRunningTotals(card);
  const isPartial = scoredCount < length.holeCount;
  const statedTotal = parseNumberCell(values.roundScore);
  const lacksPar = ({ number }) => !(number in pars);

  if (getScoredHoles(card).some(lacksPar)) {
    // A total no higher than the scored holes cannot include the missing ones.
    if (isPartial && !(statedTotal > strokes)) {
      return { skipReason: SKIP_REASONS.PARTIAL_WITHOUT_PAR };
    }
    return validateTotal(length, isPartial ? statedTotal : strokes, [ROUND_NOTES.NO_PAR]);
  }
  const noteTexts = [
    isPartial && ROUND_NOTES.PARTIAL,
    card.some(lacksPar) && ROUND_NOTES.ASSUMED_PAR,
  ];
  return { ...length, totalScore: null, holes: card, noteTexts };
};

const hasTotalMismatch = (values, holes, holeCount) => {
  const { scoredCount, strokes } = getRunningTotals(holes);
  const statedTotal = parseNumberCell(values.roundScore);
  return scoredCount === holeCount && statedTotal > 0 && statedTotal !== strokes;
};

/** Returns `{ round, noteTexts }` or `{ skipReason }` for a draft's `values` and valid `holes`. */
export const createRoundFromDraft = ({ values, holes, playedOn, coursePars }) => {
  const isFinished = parseBooleanCell(values.finished);
  // An exported round keeps its card even before its first score.
  const isExportedCard = isFinished !== null && holes.some(({ par }) => par !== null);
  const scoring =
    isExportedCard || getScoredHoles(holes).length > 0
      ? scoreFromHoles(values, holes, coursePars)
      : scoreFromTotal(values);
  if (scoring.skipReason) return scoring;

  const { noteTexts: scoreNotes, ...score } = scoring;
  const { noteTexts: ratingNotes, ...rating } = validateRating(values, score.holeCount);
  const course = values.course.slice(0, MAX_COURSE_LENGTH);
  const tees = values.tees.slice(0, MAX_TEES_LENGTH);
  return {
    round: {
      playedOn,
      course,
      tees,
      ...rating,
      ...score,
      isFinished: isFinished !== false || score.totalScore !== null,
    },
    noteTexts: [
      ...scoreNotes,
      ...ratingNotes,
      hasTotalMismatch(values, holes, score.holeCount) && ROUND_NOTES.TOTAL_MISMATCH,
      (course !== values.course || tees !== values.tees) && ROUND_NOTES.SHORTENED_NAME,
    ].filter(Boolean),
  };
};
