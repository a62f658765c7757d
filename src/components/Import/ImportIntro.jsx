import { View } from 'react-native';
import { MAX_IMPORT_MEGABYTES } from '../../constants/limits.constants';
import { commonStyles } from '../../styles/common.styles';
import AppText from '../AppText';
import DetailRow from '../DetailRow';
import Note from '../Note';
import Panel from '../Panel';
import RowList from '../RowList';

/** Focusable, so a keyboard can scroll it although it has no controls. */
const ImportIntro = () => (
  <View tabIndex={0} style={commonStyles.looseStack}>
    <Panel isLead>
      <AppText variant="cardTitle">Bring your history</AppText>
      <AppText>
        Fill your yardage book and your handicap estimate from what you already have. You’ll see
        what the file holds before anything changes.
      </AppText>
    </Panel>
    <Panel caption="What you can import">
      <RowList>
        <DetailRow
          icon="radar"
          label="Launch monitor shots"
          description="Garmin, Rapsodo, FlightScope, TrackMan, Foresight, Square, Awesome Golf, or any sheet with a club and a carry."
        />
        <DetailRow
          icon="flag-variant"
          label="Past rounds"
          description="A row for each hole, a column for each hole, or just the totals."
        />
      </RowList>
    </Panel>
    <Note
      text={`A CSV file of up to ${MAX_IMPORT_MEGABYTES} MB. Nothing that is already in your journal comes in twice.`}
    />
  </View>
);

export default ImportIntro;
