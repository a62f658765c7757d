import PropTypes from 'prop-types';
import {
  describePlannedRound,
  describePlannedSession,
  formatEntryCount,
} from '../../helpers/Import/importText.helper';
import ChoiceGroup from '../ChoiceGroup';
import Note from '../Note';
import Panel from '../Panel';
import ClubMatches from './ClubMatches';
import DateQuestion from './DateQuestion';
import ImportSummary from './ImportSummary';
import PlannedEntries from './PlannedEntries';
import RowNotes from './RowNotes';

const ImportPreview = ({ plan, answers, unit, onAnswerQuestion, onAnswerClub }) => {
  const { source, undatedCount } = plan;
  const {
    clubs,
    clubMatches = [],
    adjustedRows = [],
    skippedRows = [],
    sessions = [],
    rounds = [],
  } = plan.changes ?? {};

  return (
    <>
      <ImportSummary plan={plan} />
      {source.questions.map(({ name, label, hint, options }) => (
        <Panel key={name} caption={label}>
          <ChoiceGroup
            label={label}
            layout={options.length > 2 ? 'wrap' : 'row'}
            options={options}
            value={answers[name]}
            onChange={(value) => onAnswerQuestion(name, value)}
          />
          {hint && <Note text={hint} />}
        </Panel>
      ))}
      {undatedCount > 0 && (
        <DateQuestion
          subject={formatEntryCount(source, undatedCount)}
          playedOn={answers.playedOn}
          onAnswer={(day) => onAnswerQuestion('playedOn', day)}
        />
      )}
      {clubMatches.length > 0 && (
        <ClubMatches matches={clubMatches} clubs={clubs} unit={unit} onAnswer={onAnswerClub} />
      )}
      <RowNotes caption="Worth knowing" notes={adjustedRows} />
      <RowNotes caption="Skipped rows" notes={skippedRows} />
      <PlannedEntries
        caption="Sessions"
        entries={sessions}
        describeEntry={describePlannedSession}
      />
      <PlannedEntries caption="Rounds" entries={rounds} describeEntry={describePlannedRound} />
    </>
  );
};

ImportPreview.propTypes = {
  plan: PropTypes.object.isRequired,
  answers: PropTypes.object.isRequired,
  unit: PropTypes.string.isRequired,
  onAnswerQuestion: PropTypes.func.isRequired,
  onAnswerClub: PropTypes.func.isRequired,
};

export default ImportPreview;
