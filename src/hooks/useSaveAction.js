import { useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

/**
 * Wraps a one-off async `action` such as Save, Start or Delete. `run` is ignored while a run is in
 * flight or after the screen has navigated away, so a double tap writes once. After a failure,
 * `retry` repeats the run with the same arguments.
 */
const useSaveAction = (action) => {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);
  const [failedArgs, setFailedArgs] = useState(null);

  const run = async (...args) => {
    if (isRunningRef.current || !navigation.isFocused()) return;
    isRunningRef.current = true;
    try {
      await action(...args);
      setFailedArgs(null);
    } catch {
      setFailedArgs(args);
    }
    isRunningRef.current = false;
  };

  return { run, hasFailed: failedArgs !== null, retry: () => run(...failedArgs) };
};

export default useSaveAction;
