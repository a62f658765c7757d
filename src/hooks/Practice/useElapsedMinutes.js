import { useState } from 'react';
import { getElapsedMinutes } from '../../helpers/session.helper';
import useMinuteTick from '../useMinuteTick';

const useElapsedMinutes = ({ session, lastTapAt }) => {
  const [now, setNow] = useState(Date.now);
  useMinuteTick(setNow);
  return getElapsedMinutes({ startedAt: session.startedAt, lastTapAt, now });
};

export default useElapsedMinutes;
