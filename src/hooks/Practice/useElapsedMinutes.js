import { useState } from 'react';
import { getElapsedMinutes } from '../../helpers/session.helper';
import useMinuteTick from '../useMinuteTick';

/** The running minutes of a session that is being logged. */
const useElapsedMinutes = ({ session, balls }) => {
  const [now, setNow] = useState(Date.now);
  useMinuteTick(setNow);
  return getElapsedMinutes(session, balls.at(-1), now);
};

export default useElapsedMinutes;
