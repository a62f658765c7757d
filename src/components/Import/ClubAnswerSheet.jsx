import PropTypes from 'prop-types';
import { CLUB_KIND_LABELS } from '../../constants/clubs.constants';
import { SKIP_CLUB, UNNAMED_CLUB } from '../../constants/import.constants';
import { createClubOptions, getSelectableClubs } from '../../helpers/club.helper';
import { findClubByName } from '../../helpers/Import/clubMatch.helper';
import ChoiceGroup from '../ChoiceGroup';
import PickerSheet from '../Dialogs/PickerSheet';
import LabelledField from '../Forms/LabelledField';

const SKIP_OPTION = { value: SKIP_CLUB, label: 'Skip this club' };
const KIND_OPTIONS = Object.keys(CLUB_KIND_LABELS)
  .filter((kind) => kind !== 'putter')
  .map((kind) => ({ value: kind, label: `New ${CLUB_KIND_LABELS[kind].toLowerCase()}` }));

const createAddOptions = ({ name, kind }, clubs) => {
  if (name === UNNAMED_CLUB || findClubByName(clubs, name)) return [];
  return kind ? [{ value: kind, label: `Add ${name} to the bag` }] : KIND_OPTIONS;
};

const getTitle = ({ name, label }) =>
  name === UNNAMED_CLUB ? 'Which club hit these shots?' : `Which club is “${label}”?`;

const ClubAnswerSheet = ({ match, clubs, onAnswer, onClose }) => {
  const optionsByLabel = {
    'In your bag': createClubOptions(getSelectableClubs(clubs)),
    'Not in your bag': [...createAddOptions(match.newClub, clubs), SKIP_OPTION],
  };

  const handleChange = (answer) => {
    onAnswer(match.alias, answer);
    onClose();
  };

  return (
    <PickerSheet title={getTitle(match)} onClose={onClose}>
      {Object.entries(optionsByLabel).map(([label, options]) => (
        <LabelledField key={label} label={label}>
          <ChoiceGroup
            label={label}
            layout="wrap"
            options={options}
            value={match.answer}
            onChange={handleChange}
          />
        </LabelledField>
      ))}
    </PickerSheet>
  );
};

ClubAnswerSheet.propTypes = {
  match: PropTypes.object.isRequired,
  clubs: PropTypes.array.isRequired,
  onAnswer: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

export default ClubAnswerSheet;
