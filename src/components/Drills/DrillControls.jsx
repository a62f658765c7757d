import { View } from 'react-native';
import PropTypes from 'prop-types';
import { getNextDrillBall } from '../../helpers/drill.helper';
import { joinParts } from '../../helpers/format.helper';
import { describeClubSwing, describeTarget } from '../../helpers/shot.helper';
import { formatDistance, formatPuttDistance } from '../../helpers/units.helper';
import useDisclosure from '../../hooks/useDisclosure';
import useDoubleTapGuard from '../../hooks/useDoubleTapGuard';
import useSettings from '../../hooks/useSettings';
import { commonStyles } from '../../styles/common.styles';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import CarryDialog from '../Practice/CarryDialog';
import OutcomeButtons from '../Practice/OutcomeButtons';
import UndoRow from '../Practice/UndoRow';

const describeNextBall = (ball, clubs, { distanceUnit, puttUnit }) =>
  ball.distanceFt
    ? formatPuttDistance(ball.distanceFt, puttUnit)
    : joinParts([describeClubSwing(ball, clubs) || 'Any club', describeTarget(ball, distanceUnit)]);

/** Stands in for the logger's club and distance controls: the drill sets up each ball. */
const DrillControls = ({ detail: { drill, balls, clubs, canUndo }, logger }) => {
  const settings = useSettings();
  const carryDialog = useDisclosure();
  const nextBall = getNextDrillBall(drill, balls, { clubs, units: settings });
  const blockSecondTap = useDoubleTapGuard();

  const handleFinish = () => {
    blockSecondTap();
    logger.finish();
  };

  const renderMainButtons = () => {
    if (nextBall === null) {
      return (
        <ActionButton
          label="Write the journal"
          variant="primary"
          size="large"
          onPress={handleFinish}
        />
      );
    }
    if (drill.scoring.outcomes) {
      return <OutcomeButtons outcomes={drill.scoring.outcomes} onLog={logger.logBall} />;
    }
    return (
      <ActionButton label="Enter carry" variant="primary" size="large" onPress={carryDialog.open} />
    );
  };

  return (
    <>
      <View accessible>
        <AppText variant="caption" tone="quiet" isControl style={commonStyles.centerText}>
          {nextBall ? `Next: ball ${nextBall.drillStep + 1}` : drill.name}
        </AppText>
        <AppText variant="cardTitle" tone="gold" isControl style={commonStyles.centerText}>
          {nextBall ? describeNextBall(nextBall, clubs, settings) : 'Drill complete'}
        </AppText>
      </View>
      <UndoRow canUndo={canUndo} onUndo={logger.undo} />
      {renderMainButtons()}
      {carryDialog.isOpen && (
        <CarryDialog
          carryYd={null}
          unit={settings.distanceUnit}
          isRequired
          onSave={(carryYd) =>
            logger.logBall(`Carry ${formatDistance(carryYd, settings.distanceUnit)}`, { carryYd })
          }
          onClose={carryDialog.close}
        />
      )}
    </>
  );
};

DrillControls.propTypes = {
  detail: PropTypes.object.isRequired,
  logger: PropTypes.object.isRequired,
};

export default DrillControls;
