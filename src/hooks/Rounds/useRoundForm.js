import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FRONT_NINE, HOLES_PER_ROUND } from '../../constants/rounds.constants';
import {
  createHoleLayout,
  findSavedPars,
  isSameCourse,
  suggestCourses,
} from '../../helpers/course.helper';
import { formatDay, getLaterDay } from '../../helpers/day.helper';
import { formatFieldNumber } from '../../helpers/format.helper';
import { isNine } from '../../helpers/round.helper';
import { formatRating } from '../../helpers/roundText.helper';
import { createRoundFormSchema } from '../../schemas/round.schema';
import { startRound, updateRound } from '../../services/rounds.db.js';
import useCalendar from '../useCalendar';
import useDatabase from '../useDatabase';
import useSchemaForm from '../useSchemaForm';

const BLANK_ROUND = {
  course: '',
  tees: '',
  rating: null,
  slope: null,
  holeCount: HOLES_PER_ROUND,
  firstHole: FRONT_NINE.firstHole,
  totalScore: null,
  holes: [],
};

const createCourseValues = ({ course, tees, rating, slope, holeCount, firstHole }) => ({
  course,
  tees,
  rating: rating === null ? '' : formatRating(rating),
  slope: formatFieldNumber(slope),
  holeCount,
  firstHole,
});

const getParsByNumber = ({ holes, firstHole }) =>
  Object.fromEntries(holes.map(({ par }, index) => [firstHole + index, par]));

const createFormValues = (round) => ({
  ...createCourseValues(round),
  playedOn: formatDay(round.playedOn),
  totalScore: formatFieldNumber(round.totalScore),
  editedPars: getParsByNumber(round),
});

/** The form for a new round, or for the details of `round`. */
const useRoundForm = ({ round, savedCourses }) => {
  const database = useDatabase();
  const { today } = useCalendar();
  const initialRound = round ?? { ...BLANK_ROUND, playedOn: today };
  const [isTotalOnly, setIsTotalOnly] = useState(initialRound.totalScore !== null);
  const [appliedValues, setAppliedValues] = useState(null);

  const latestDay = getLaterDay(today, initialRound.playedOn);
  const form = useSchemaForm(
    createRoundFormSchema({ latestDay, isTotalOnly, storedHoles: initialRound.holes }),
    createFormValues(initialRound),
  );
  const values = useWatch({ control: form.control });

  // Saved pars are looked up from the current name, so they cannot carry over to another course.
  const pars = { ...findSavedPars(savedCourses, values.course), ...values.editedPars };
  const holeLayout = isTotalOnly ? [] : createHoleLayout(values, pars);

  const { isSubmitted } = form.formState;
  const setValues = (changes) => {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger();
  };

  const applySavedCourse = (savedCourse) => {
    const courseValues = createCourseValues(savedCourse);
    setAppliedValues(courseValues);
    setValues({ ...courseValues, editedPars: {} });
  };

  const clearAppliedValues = (names) => {
    const untouchedNames = names.filter((name) => values[name] === appliedValues[name]);
    setValues(Object.fromEntries(untouchedNames.map((name) => [name, ''])));
  };

  // The values that came with a saved course belong to that course and those tees only.
  const changeCourseName = (course) => {
    setValues({ course });
    if (appliedValues === null || isSameCourse(course, appliedValues.course)) return;
    clearAppliedValues(['tees', 'rating', 'slope']);
    setValues({ editedPars: {} });
    setAppliedValues(null);
  };

  const changeTees = (tees) => {
    setValues({ tees });
    if (appliedValues?.tees) clearAppliedValues(['rating', 'slope']);
  };

  // A stored nine takes its pars along with its scores when it moves to the other side.
  const changeNine = (firstHole) => {
    setValues({ firstHole });
    if (isNine(initialRound)) {
      setValues({ editedPars: getParsByNumber({ ...initialRound, firstHole }) });
    }
  };

  return {
    form,
    values,
    holeLayout,
    isTotalOnly,
    suggestions: suggestCourses(savedCourses, appliedValues ? '' : values.course),
    setIsTotalOnly,
    applySavedCourse,
    changeCourseName,
    changeTees,
    changeNine,
    changeHoleCount: (holeCount) =>
      setValues({
        holeCount,
        firstHole: holeCount === values.holeCount ? values.firstHole : FRONT_NINE.firstHole,
      }),
    changePar: (number, par) => setValues({ editedPars: { ...values.editedPars, [number]: par } }),
    saveRound: (details) =>
      round
        ? updateRound(database, round.id, details, holeLayout)
        : startRound(database, details, holeLayout),
  };
};

export default useRoundForm;
