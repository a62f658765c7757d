import { SKIP_REASONS } from '../constants/import.constants';
import { groupBy } from '../helpers/collection.helper';
import { findSavedPars } from '../helpers/course.helper';
import { memoizeParser } from '../helpers/Import/cell.helper';
import { findDuplicateRounds } from '../helpers/Import/duplicate.helper';
import { renumberBackNine } from '../helpers/Import/roundLength.helper';
import { createRowNote, groupRowNotes } from '../helpers/Import/rowNote.helper';
import { normalizeText } from '../helpers/text.helper';
import { getKnownPars, validateDraftHole } from './holeImport.service';
import { createRoundFromDraft } from './roundImportDraft.service';
import { getSavedCourses, selectRounds } from './roundQueries.db.js';
import { PLAYED_ON_DAYS } from './shotImport.db.js';

const validateDraft = ({ entry, playedOn }) => {
  const results = entry.holes.map(validateDraftHole);
  return {
    ...entry,
    playedOn,
    holes: renumberBackNine(
      entry.values,
      results.map(({ hole }) => hole),
    ),
    holeNotes: results.flatMap(({ notes }) => notes),
  };
};

/** Returns `getCoursePars(course)`: the pars from all of its `drafts`, else from `savedCourses`. */
const createParLookup = (drafts, savedCourses) => {
  const draftsByCourse = groupBy(drafts, ({ values }) => normalizeText(values.course));
  const savedByCourse = groupBy(savedCourses, ({ course }) => normalizeText(course));
  return memoizeParser((course) => {
    if (course === '') return {};
    const key = normalizeText(course);
    return {
      ...findSavedPars(savedByCourse.get(key) ?? [], course),
      ...getKnownPars(draftsByCourse.get(key).flatMap((draft) => draft.holes)),
    };
  });
};

/** Returns the changes that importing the round drafts of `datedEntries` makes. */
export const planRoundImport = async (sql, datedEntries) => {
  const drafts = datedEntries.map(validateDraft);
  const getCoursePars = createParLookup(drafts, await getSavedCourses(sql));
  const notesByRound = new Map();
  const skippedRows = [];

  for (const draft of drafts) {
    const { course, roundScore } = draft.values;
    const { round, noteTexts, skipReason } = createRoundFromDraft({
      ...draft,
      coursePars: getCoursePars(course),
    });
    if (skipReason) {
      const example = skipReason === SKIP_REASONS.INVALID_TOTAL ? roundScore : '';
      skippedRows.push(createRowNote(draft, skipReason, example));
    } else {
      const notes = noteTexts.map((text) => createRowNote(draft, text));
      notesByRound.set(round, [...notes, ...draft.holeNotes]);
    }
  }

  const fileRounds = [...notesByRound.keys()];
  const days = fileRounds.map((round) => round.playedOn);
  const storedRounds = await selectRounds(sql, `WHERE ${PLAYED_ON_DAYS}`, [JSON.stringify(days)]);
  const duplicates = findDuplicateRounds(fileRounds, storedRounds);
  const rounds = fileRounds.filter((round) => !duplicates.has(round));
  return {
    rounds,
    adjustedRows: groupRowNotes(rounds.flatMap((round) => notesByRound.get(round))),
    newCount: rounds.length,
    duplicateCount: duplicates.size,
    skippedRows,
  };
};
