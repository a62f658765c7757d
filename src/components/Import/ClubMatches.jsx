import { useState } from 'react';
import PropTypes from 'prop-types';
import { formatCount, joinParts } from '../../helpers/format.helper';
import { describeClubAnswer } from '../../helpers/Import/importText.helper';
import { formatDistance } from '../../helpers/units.helper';
import DetailRow from '../DetailRow';
import Note from '../Note';
import Panel from '../Panel';
import RowList from '../RowList';
import ClubAnswerSheet from './ClubAnswerSheet';

/** Shows how each club in the file maps to the bag. A tap on a row changes its answer. */
const ClubMatches = ({ matches, clubs, unit, onAnswer }) => {
  const [openMatch, setOpenMatch] = useState(null);

  return (
    <Panel caption="Clubs">
      <RowList>
        {matches.map((match) => (
          <DetailRow
            key={match.alias}
            icon={match.answer === null ? 'help-circle' : undefined}
            label={match.label}
            description={joinParts([
              formatCount(match.shotCount, 'shot'),
              `avg ${formatDistance(match.meanCarryYd, unit)}`,
            ])}
            value={describeClubAnswer(match)}
            onPress={() => setOpenMatch(match)}
          />
        ))}
      </RowList>
      <Note text="Tap a club to change its match. Matches are remembered for your next file." />
      {openMatch && (
        <ClubAnswerSheet
          match={openMatch}
          clubs={clubs}
          onAnswer={onAnswer}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </Panel>
  );
};

ClubMatches.propTypes = {
  matches: PropTypes.array.isRequired,
  clubs: PropTypes.array.isRequired,
  unit: PropTypes.string.isRequired,
  onAnswer: PropTypes.func.isRequired,
};

export default ClubMatches;
