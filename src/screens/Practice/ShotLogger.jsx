import PropTypes from 'prop-types';
import ShotAttributeChips from '../../components/Practice/ShotAttributeChips';
import ShotControls from '../../components/Practice/ShotControls';
import ShotTally from '../../components/Practice/ShotTally';
import { describeShot } from '../../helpers/shot.helper';
import useShotSetup from '../../hooks/Practice/useShotSetup';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useSettings from '../../hooks/useSettings';
import LoggerBody from './LoggerBody';

const ShotLogger = ({ detail, logger }) => {
  const { distanceUnit } = useSettings();
  const isShortScreen = useIsShortScreen();
  const setup = useShotSetup(detail, logger);
  const lastShot = detail.balls.at(-1);

  return (
    <LoggerBody
      detail={detail}
      logger={logger}
      hint="Tap Pure, Solid or Poor after each ball. The rest is optional."
      describeBall={(shot) => describeShot(shot, detail.clubs, distanceUnit)}
      tally={<ShotTally shots={detail.balls} />}
      controls={
        <>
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
            canUndo={detail.canUndo}
            onLog={logger.logBall}
            onUndo={logger.undo}
          />
        </>
      }
    />
  );
};

ShotLogger.propTypes = { detail: PropTypes.object.isRequired, logger: PropTypes.object.isRequired };

export default ShotLogger;
