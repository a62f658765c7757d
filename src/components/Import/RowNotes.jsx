import PropTypes from 'prop-types';
import { describeRowRanges } from '../../helpers/Import/importText.helper';
import useShownCount from '../../hooks/Import/useShownCount';
import DetailRow from '../DetailRow';
import LinkButton from '../LinkButton';
import Panel from '../Panel';
import RowList from '../RowList';

const RowNote = ({ note }) => {
  const { shownCount, hasMore, showMore } = useShownCount(note.ranges.length);

  return (
    <DetailRow label={note.text} description={describeRowRanges(note, shownCount)}>
      {hasMore && (
        <LinkButton label="More" aria-label={`More rows: ${note.text}`} onPress={showMore} />
      )}
    </DetailRow>
  );
};

RowNote.propTypes = { note: PropTypes.object.isRequired };

const RowNotes = ({ caption, notes }) =>
  notes.length > 0 && (
    <Panel caption={caption}>
      <RowList>
        {notes.map((note) => (
          <RowNote key={note.text} note={note} />
        ))}
      </RowList>
    </Panel>
  );

RowNotes.propTypes = { caption: PropTypes.string.isRequired, notes: PropTypes.array.isRequired };

export default RowNotes;
