import { View } from 'react-native';
import PropTypes from 'prop-types';
import { MAX_STAR_COUNT } from '../../constants/limits.constants';
import { JOURNAL_RATING_LABELS, JOURNAL_TEXT_LABELS } from '../../constants/practice.constants';
import { NO_VALUE } from '../../helpers/format.helper';
import { commonStyles } from '../../styles/common.styles';
import AppText from '../AppText';
import Panel from '../Panel';
import StatGrid from '../StatGrid';

const JournalSummary = ({ session }) => {
  const writtenFields = Object.entries(JOURNAL_TEXT_LABELS).filter(
    ([field]) => session[field].trim() !== '',
  );
  const ratings = Object.entries(JOURNAL_RATING_LABELS).map(([field, label]) => ({
    label: field === 'rating' ? 'Rating' : label,
    value: session[field] === null ? NO_VALUE : `${session[field]}/${MAX_STAR_COUNT}`,
  }));

  return (
    <>
      <StatGrid stats={ratings} />
      <Panel caption="Journal">
        {writtenFields.length === 0 && (
          <AppText tone="quiet">Nothing written yet. Tap Edit to add what clicked.</AppText>
        )}
        {writtenFields.map(([field, label]) => (
          <View key={field} style={commonStyles.tightStack}>
            <AppText variant="labelStrong" tone="gold">
              {label}
            </AppText>
            <AppText selectable>{session[field].trim()}</AppText>
          </View>
        ))}
      </Panel>
    </>
  );
};

JournalSummary.propTypes = { session: PropTypes.object.isRequired };

export default JournalSummary;
