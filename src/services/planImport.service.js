// A plan is what importing a source would do, given the user's answers so far.
// `answers` is `{ player?, dateOrder?, unit?, playedOn?, clubs }`, with `clubs` a Map by alias.
import { ALL_PLAYERS, SKIP_REASONS } from '../constants/import.constants';
import { countWhere } from '../helpers/collection.helper';
import { getCompactKey, memoizeParser } from '../helpers/Import/cell.helper';
import { createRowNote, groupRowNotes } from '../helpers/Import/rowNote.helper';
import { createPlayedOnSchema } from '../schemas/field.schema';
import { planRoundImport } from './roundImport.service';
import { planShotImport } from './shotImport.service';

const selectPlayerEntries = (entries, player = ALL_PLAYERS) => {
  const getKey = memoizeParser(getCompactKey);
  const isSelected = (entry) => player === ALL_PLAYERS || getKey(entry.player) === player;
  return {
    entries: entries.filter(isSelected),
    skippedRows: entries
      .filter((entry) => !isSelected(entry))
      .map((entry) => createRowNote(entry, SKIP_REASONS.OTHER_PLAYER)),
  };
};

// Shots whose dates are all unreadable, such as weekdays alone, can still be dated by an answer.
const isUndated = (source, dateText) =>
  dateText === '' || (source.hasShots && !source.hasReadableDate);

/** Returns `resolveDate(dateText)`, which gives either `{ playedOn }` or `{ skipReason }`. */
const createDateResolver = (source, answers, today) => {
  const playedOnSchema = createPlayedOnSchema(today);
  const dateOrder = source.dateOrder ?? answers.dateOrder;

  return memoizeParser((dateText) => {
    if (isUndated(source, dateText)) {
      return answers.playedOn
        ? { playedOn: answers.playedOn }
        : { skipReason: SKIP_REASONS.NO_DATE };
    }
    const readings = source.readingsByText.get(dateText);
    const playedOn = readings[dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
    if (playedOn === null) return { skipReason: SKIP_REASONS.UNREADABLE_DATE };
    if (playedOnSchema.safeParse(playedOn).success) return { playedOn };
    return { skipReason: playedOn > today ? SKIP_REASONS.FUTURE_DATE : SKIP_REASONS.EARLY_DATE };
  });
};

/** Returns `{ entry, playedOn }` for each entry with a valid date. */
const selectDatedEntries = (entries, resolveDate) => {
  const datedEntries = [];
  const skippedRows = [];
  for (const entry of entries) {
    const { playedOn, skipReason } = resolveDate(entry.dateText);
    if (skipReason) skippedRows.push(createRowNote(entry, skipReason, entry.dateText));
    else datedEntries.push({ entry, playedOn });
  }
  return { entries: datedEntries, skippedRows };
};

/**
 * Returns the plan. Its `changes` is null until every question about the whole file is answered.
 */
export const planImport = async (sql, { source, answers, today }) => {
  const selected = selectPlayerEntries(source.entries, answers.player);
  const undatedCount = countWhere(selected.entries, (entry) => isUndated(source, entry.dateText));
  const needsDate = undatedCount > 0 && undatedCount === selected.entries.length;
  const openQuestionCount =
    countWhere(source.questions, ({ name }) => answers[name] === undefined) +
    Number(needsDate && !answers.playedOn);
  const plan = { source, answers, undatedCount, openQuestionCount, changes: null };
  if (openQuestionCount > 0) return plan;

  const dated = selectDatedEntries(selected.entries, createDateResolver(source, answers, today));
  const changes = source.hasShots
    ? await planShotImport(sql, dated.entries, source.unit ?? answers.unit, answers.clubs)
    : await planRoundImport(sql, dated.entries);
  const skippedRows = [source, selected, dated, changes].flatMap((step) => step.skippedRows);
  return {
    ...plan,
    openQuestionCount: countWhere(changes.clubMatches ?? [], ({ answer }) => answer === null),
    changes: { ...changes, skippedRows: groupRowNotes(skippedRows) },
  };
};
