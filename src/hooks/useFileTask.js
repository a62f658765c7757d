import { useRef, useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';
import { FileError } from '../helpers/fileError.helper';
import { roundDecimal } from '../helpers/number.helper';

/**
 * Runs one long task at a time and keeps the screen open meanwhile.
 * `runTask({ title, failureMessage }, task)` calls `task(onProgress)`; `onProgress` takes a 0–1
 * ratio. A FileError's own message replaces `failureMessage`. Render the result with TaskStatus.
 */
const useFileTask = () => {
  const isRunningRef = useRef(false);
  const [title, setTitle] = useState(null);
  const [ratio, setRatio] = useState(0);
  const [failure, setFailure] = useState(null);

  usePreventRemove(title !== null, () => {});

  const runTask = async (options, task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailure(null);
    setRatio(0);
    setTitle(options.title ?? null);
    try {
      await task((progress) => setRatio(roundDecimal(progress, 2)));
    } catch (error) {
      setFailure(
        error instanceof FileError
          ? { message: error.message }
          : { message: options.failureMessage, retry: () => runTask(options, task) },
      );
    }
    setTitle(null);
    isRunningRef.current = false;
  };

  return { runTask, title, ratio, failure, clearFailure: () => setFailure(null) };
};

export default useFileTask;
