import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import ChoiceGroup from '../../components/ChoiceGroup';
import ChoiceField from '../../components/Forms/ChoiceField';
import DateField from '../../components/Forms/DateField';
import FieldRow from '../../components/Forms/FieldRow';
import FormBody from '../../components/Forms/FormBody';
import LabelledField from '../../components/Forms/LabelledField';
import TextField from '../../components/Forms/TextField';
import FlowLayout from '../../components/Layout/FlowLayout';
import QueryScreen from '../../components/Layout/QueryScreen';
import Note from '../../components/Note';
import ParGrid from '../../components/Rounds/ParGrid';
import { HOLES_PER_NINE, HOLES_PER_ROUND, NINES } from '../../constants/rounds.constants';
import { ROUTES } from '../../constants/routes.constants';
import { describeSavedCourse } from '../../helpers/course.helper';
import { parseDecimal } from '../../helpers/number.helper';
import { isNine } from '../../helpers/round.helper';
import { formatRating } from '../../helpers/roundText.helper';
import useRoundForm from '../../hooks/Rounds/useRoundForm';
import { useRoundSetupData } from '../../hooks/Rounds/useRoundQueries';
import useCalendar from '../../hooks/useCalendar';
import useFinishFlow from '../../hooks/useFinishFlow';
import { needsHalvedRating } from '../../schemas/round.schema';

const HOLE_COUNT_OPTIONS = [HOLES_PER_ROUND, HOLES_PER_NINE].map((value) => ({
  value,
  label: `${value} holes`,
}));
const NINE_OPTIONS = NINES.map(({ firstHole, label }) => ({ value: firstHole, label }));
const SCORING_OPTIONS = [
  { value: false, label: 'Hole by hole' },
  { value: true, label: 'Total only' },
];

const RatingNote = ({ values }) => {
  const rating = parseDecimal(values.rating);
  if (!needsHalvedRating({ holeCount: values.holeCount, rating })) {
    return (
      <Note text="Rating and slope are on the course’s card. The handicap estimate needs both." />
    );
  }
  return (
    <Note
      tone="gold"
      text={`${formatRating(rating)} is an 18-hole rating, so this nine counts as ${formatRating(rating / 2)}.`}
    />
  );
};

RatingNote.propTypes = { values: PropTypes.object.isRequired };

const RoundForm = ({ setupData }) => {
  const navigation = useNavigation();
  const finishFlow = useFinishFlow();
  const { today } = useCalendar();
  const roundForm = useRoundForm(setupData);
  const { values, suggestions, isTotalOnly } = roundForm;
  const isNew = setupData.round === null;

  const handleSaved = (roundId) => {
    if (isNew) finishFlow(isTotalOnly ? ROUTES.ROUND_SUMMARY : ROUTES.SCORECARD, { roundId });
    else navigation.goBack();
  };

  return (
    <FlowLayout title={isNew ? 'New round' : 'Edit round'}>
      <FormBody
        form={roundForm.form}
        submitLabel={isNew && !isTotalOnly ? 'Start round' : 'Save'}
        onSave={roundForm.saveRound}
        onSaved={handleSaved}
      >
        {isNew && suggestions.length > 0 && (
          <LabelledField label="Played before">
            <ChoiceGroup
              label="Played before"
              layout="scroll"
              options={suggestions.map((course) => ({
                value: describeSavedCourse(course),
                label: describeSavedCourse(course),
              }))}
              value={describeSavedCourse(values)}
              onChange={(description) =>
                roundForm.applySavedCourse(
                  suggestions.find((course) => describeSavedCourse(course) === description),
                )
              }
            />
          </LabelledField>
        )}
        <TextField
          name="course"
          label="Course name"
          autoCapitalize="words"
          onChangeText={roundForm.changeCourseName}
        />
        <FieldRow>
          <DateField name="playedOn" label="Date" latestDay={today} />
          <TextField
            name="tees"
            label="Tees"
            onChangeText={roundForm.changeTees}
            autoCapitalize="words"
          />
        </FieldRow>
        <ChoiceField
          name="holeCount"
          label="Holes"
          options={HOLE_COUNT_OPTIONS}
          onChange={roundForm.changeHoleCount}
        />
        {isNine(values) && (
          <ChoiceField
            name="firstHole"
            label="Which nine"
            options={NINE_OPTIONS}
            onChange={roundForm.changeNine}
          />
        )}
        <FieldRow>
          <TextField name="rating" label="Course rating" inputMode="decimal" />
          <TextField name="slope" label="Slope" inputMode="numeric" />
        </FieldRow>
        <RatingNote values={values} />
        {isNew && (
          <LabelledField label="Scoring">
            <ChoiceGroup
              label="Scoring"
              options={SCORING_OPTIONS}
              value={isTotalOnly}
              onChange={roundForm.setIsTotalOnly}
            />
          </LabelledField>
        )}
        {isTotalOnly ? (
          <TextField
            name="totalScore"
            label="Total score"
            hint="The total stands as your adjusted gross. It gives no hole stats."
            inputMode="numeric"
          />
        ) : (
          <ParGrid holes={roundForm.holeLayout} onChange={roundForm.changePar} />
        )}
      </FormBody>
    </FlowLayout>
  );
};

RoundForm.propTypes = { setupData: PropTypes.object.isRequired };

const RoundSetupScreen = () => {
  const query = useRoundSetupData(useRoute().params?.roundId);

  return (
    <QueryScreen title="Round" query={query}>
      {(setupData) => <RoundForm setupData={setupData} />}
    </QueryScreen>
  );
};

export default RoundSetupScreen;
