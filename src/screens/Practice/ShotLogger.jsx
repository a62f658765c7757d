import PropTypes from 'prop-types';
import LoggingBody from '../../components/Layout/LoggingBody';
import ShotAttributeChips from '../../components/Practice/ShotAttributeChips';
import ShotControls from '../../components/Practice/ShotControls';
import ShotTally from '../../components/Practice/ShotTally';
import { describeShot } from '../../helpers/shot.helper';
import useShotSetup from '../../hooks/Practice/useShotSetup';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useSettings from '../../hooks/useSettings';
import LoggerStatus from './LoggerStatus';

const ShotLogger = ({ detail, logger }) => {
  const { distanceUnit } = useSettings();
  const isShortScreen = useIsShortScreen();
  const setup = useShotSetup(detail, logger);
  const lastShot = detail.balls.at(-1);

  return (
    <LoggingBody
      figures={
        <>
          <ShotTally shots={detail.balls} />
          <LoggerStatus
            detail={detail}
            hint="Tap Pure, Solid or Poor after each ball. The rest is optional."
            describeBall={(shot) => describeShot(shot, detail.clubs, distanceUnit)}
          />
        </>
      }
    >
      <ShotAttributeChips
        shape={lastShot?.shape}
        miss={lastShot?.miss}
        onTarget={lastShot?.onTarget}
        carryYd={lastShot?.carryYd}
        unit={distanceUnit}
        isFolded={isShortScreen}
        isDimmed={!lastShot}
        onChange={logger.changeLastBall}
      />
      <ShotControls
        setup={setup}
        unit={distanceUnit}
        canUndo={detail.lastTapAt !== null}
        onLog={logger.logBall}
        onUndo={logger.undo}
      />
    </LoggingBody>
  );
};

ShotLogger.propTypes = { detail: PropTypes.object.isRequired, logger: PropTypes.object.isRequired };

export default ShotLogger;
