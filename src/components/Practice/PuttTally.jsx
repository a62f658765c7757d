import { View } from 'react-native';
import PropTypes from 'prop-types';
import { formatPercent } from '../../helpers/format.helper';
import { getRatio } from '../../helpers/number.helper';
import { commonStyles } from '../../styles/common.styles';
import { nestedStyles } from '../../styles/text.styles';
import AppText from '../AppText';
import HeroFigure from '../HeroFigure';
import Panel from '../Panel';
import ProgressMeter from '../ProgressMeter';

const PuttTally = ({ caption, madeCount = 0, attemptCount = 0, tourRate }) => {
  const makeRate = getRatio(madeCount, attemptCount);

  return (
    <Panel isLead caption={caption}>
      <View style={commonStyles.splitRow}>
        <HeroFigure value={`${madeCount}/${attemptCount}`} />
        <AppText tone="quiet" isControl style={commonStyles.fill}>
          {formatPercent(makeRate)}
        </AppText>
        <AppText variant="figure" isControl>
          <AppText variant="small" tone="quiet" isControl style={nestedStyles.inFigure}>
            Tour{' '}
          </AppText>
          {formatPercent(tourRate)}
        </AppText>
      </View>
      <ProgressMeter label="Putts holed" ratio={makeRate ?? 0} markerRatio={tourRate} />
    </Panel>
  );
};

PuttTally.propTypes = {
  caption: PropTypes.string.isRequired,
  madeCount: PropTypes.number,
  attemptCount: PropTypes.number,
  tourRate: PropTypes.number.isRequired,
};

export default PuttTally;
