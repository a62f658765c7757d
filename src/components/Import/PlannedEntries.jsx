import PropTypes from 'prop-types';
import useShownCount from '../../hooks/Import/useShownCount';
import DetailRow from '../DetailRow';
import LinkButton from '../LinkButton';
import Panel from '../Panel';
import RowList from '../RowList';

/** The sessions or rounds to import. `describeEntry` returns `{ label, description }`. */
const PlannedEntries = ({ caption, entries, describeEntry }) => {
  const { shownCount, hasMore, showMore } = useShownCount(entries.length);
  if (entries.length === 0) return null;

  return (
    <Panel caption={caption}>
      <RowList>
        {entries.slice(0, shownCount).map((entry, index) => (
          <DetailRow key={index} {...describeEntry(entry)} />
        ))}
      </RowList>
      {hasMore && <LinkButton label={`Show more ${caption.toLowerCase()}`} onPress={showMore} />}
    </Panel>
  );
};

PlannedEntries.propTypes = {
  caption: PropTypes.string.isRequired,
  entries: PropTypes.array.isRequired,
  describeEntry: PropTypes.func.isRequired,
};

export default PlannedEntries;
