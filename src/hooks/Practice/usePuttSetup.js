import { useMemo, useState } from 'react';
import { DEFAULT_PUTT_DISTANCE_FT } from '../../constants/practice.constants';
import { stepPuttDistance } from '../../helpers/putt.helper';

/** The distance of the next putt. It changes at the tap, ahead of its write. */
const usePuttSetup = (session, logger, unit) => {
  const [distanceFt, setDistanceFt] = useState(() =>
    stepPuttDistance(session.selectedDistanceFt ?? DEFAULT_PUTT_DISTANCE_FT, unit, 0),
  );

  return useMemo(() => {
    const selectDistance = (selectedDistanceFt) => {
      setDistanceFt(selectedDistanceFt);
      logger.saveState('Distance', 'selectedDistanceFt', selectedDistanceFt);
    };
    return {
      values: { distanceFt },
      selectDistance,
      stepDistance: (stepCount) => selectDistance(stepPuttDistance(distanceFt, unit, stepCount)),
    };
  }, [distanceFt, logger, unit]);
};

export default usePuttSetup;
