import { useRef, useState } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** Intercepts removal of the screen while `hasUnsavedInput`, until `leave` or `release`. */
const useLeaveGuard = (hasUnsavedInput) => {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isReleasedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isBlocking: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave: () => navigation.dispatch(blockedAction),
    release: () => {
      isReleasedRef.current = true;
    },
  };
};

export default useLeaveGuard;
