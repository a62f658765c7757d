import { useEffect } from 'react';
import { MS_PER_MINUTE } from '../helpers/day.helper';

/** Calls `onTick(now)`, which must be referentially stable, at the start of every minute. */
const useMinuteTick = (onTick) => {
  useEffect(() => {
    let timeoutId;
    const scheduleTick = () => {
      timeoutId = setTimeout(
        () => {
          onTick(Date.now());
          scheduleTick();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    };
    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [onTick]);
};

export default useMinuteTick;
