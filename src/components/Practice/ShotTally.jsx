import { View } from 'react-native';
import PropTypes from 'prop-types';
import { sumBy } from '../../helpers/collection.helper';
import { tallyShots } from '../../helpers/shot.helper';
import { commonStyles } from '../../styles/common.styles';
import { styles } from '../../styles/practice.styles';
import { styles as surfaceStyles } from '../../styles/surface.styles';
import AppText from '../AppText';
import HeroFigure from '../HeroFigure';
import Panel from '../Panel';
import TransitionView from '../TransitionView';

const ShotTally = ({ shots }) => {
  const { shotCount, onTargetCount, strikes } = tallyShots(shots);
  const strikeCount = sumBy(strikes, ({ count }) => count);
  // Imported shots have no strike, so a row of zeros would misdescribe them.
  const showsStrikes = shotCount === 0 || strikeCount > 0;

  return (
    <Panel isLead>
      <View style={commonStyles.splitRow}>
        <HeroFigure value={shotCount} suffix={shotCount === 1 ? ' shot' : ' shots'} />
        {(showsStrikes || onTargetCount > 0) && (
          <AppText variant="small" tone="quiet" isControl>
            On target{' '}
            <AppText variant="number" isControl>
              {onTargetCount}
            </AppText>
          </AppText>
        )}
      </View>
      {showsStrikes && (
        <>
          <View style={[surfaceStyles.barTrack, surfaceStyles.barSegments]}>
            {strikes.map(({ value, count }) => (
              <TransitionView
                key={value}
                property="width"
                style={[
                  surfaceStyles.barFill,
                  styles[`${value}Segment`],
                  { width: `${(100 * count) / Math.max(strikeCount, 1)}%` },
                ]}
              />
            ))}
          </View>
          <View style={commonStyles.splitRow}>
            {strikes.map(({ value, label, count }) => (
              <AppText key={value} variant="smallNumber" tone="quiet" isControl>
                {label} {count}
              </AppText>
            ))}
          </View>
        </>
      )}
    </Panel>
  );
};

ShotTally.propTypes = { shots: PropTypes.array.isRequired };

export default ShotTally;
