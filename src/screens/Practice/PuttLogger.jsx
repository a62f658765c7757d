import { View } from 'react-native';
import PropTypes from 'prop-types';
import MissSideChips from '../../components/Practice/MissSideChips';
import OutcomeButtons from '../../components/Practice/OutcomeButtons';
import PuttDistanceStepper from '../../components/Practice/PuttDistanceStepper';
import PuttsByDistance from '../../components/Practice/PuttsByDistance';
import PuttTally from '../../components/Practice/PuttTally';
import UndoRow from '../../components/Practice/UndoRow';
import { PUTT_OUTCOMES } from '../../constants/practice.constants';
import { describePutt, getTourMakeRate, summarizePuttsByDistance } from '../../helpers/putt.helper';
import { formatPuttDistance } from '../../helpers/units.helper';
import usePuttSetup from '../../hooks/Practice/usePuttSetup';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useSettings from '../../hooks/useSettings';
import { styles } from '../../styles/practice.styles';
import LoggerBody from './LoggerBody';

const PuttLogger = ({ detail, logger }) => {
  const { puttUnit } = useSettings();
  const isShortScreen = useIsShortScreen();
  const setup = usePuttSetup(detail.session, logger, puttUnit);
  const { distanceFt } = setup.values;
  const distanceLabel = formatPuttDistance(distanceFt, puttUnit);
  const summaries = summarizePuttsByDistance(detail.balls, puttUnit);
  const currentSummary = summaries.find(({ label }) => label === distanceLabel);
  const hasOtherDistances = summaries.some((summary) => summary !== currentSummary);
  const lastPutt = detail.balls.at(-1);

  return (
    <LoggerBody
      detail={detail}
      logger={logger}
      hint="Set the distance, then tap Made or Missed after each putt."
      describeBall={(putt) => describePutt(putt, puttUnit)}
      tally={
        <PuttTally
          caption={`From ${distanceLabel}`}
          madeCount={currentSummary?.madeCount}
          attemptCount={currentSummary?.attemptCount}
          tourRate={getTourMakeRate(distanceFt)}
        />
      }
      breakdown={hasOtherDistances && !isShortScreen && <PuttsByDistance summaries={summaries} />}
      controls={
        <>
          <PuttDistanceStepper
            distanceFt={distanceFt}
            unit={puttUnit}
            onStep={setup.stepDistance}
            onSelect={setup.selectDistance}
          />
          <View style={styles.controlDivider} />
          <MissSideChips
            missSide={lastPutt?.missSide}
            isDimmed={lastPutt?.made !== false}
            onChange={logger.changeLastBall}
          />
          <UndoRow canUndo={detail.canUndo} onUndo={logger.undo} />
          <OutcomeButtons
            outcomes={PUTT_OUTCOMES}
            setupValues={setup.values}
            onLog={logger.logBall}
          />
        </>
      }
    />
  );
};

PuttLogger.propTypes = { detail: PropTypes.object.isRequired, logger: PropTypes.object.isRequired };

export default PuttLogger;
