import { useCallback, useState } from 'react';
import { applyImport, revertImport } from '../../services/applyImport.db.js';
import { readImportFile } from '../../services/fileImport.service';
import { planImport } from '../../services/planImport.service';
import useDatabase from '../useDatabase';
import useDeviceServices from '../useDeviceServices';
import useFileTask from '../useFileTask';
import useLiveQuery from '../useLiveQuery';

const READ_TASK = { title: 'Reading your file', failureMessage: 'That file couldn’t be read.' };
const IMPORT_TASK = {
  title: 'Importing',
  failureMessage: 'The import couldn’t be saved. Your journal hasn’t changed.',
};
const UNDO_TASK = {
  title: 'Undoing the import',
  failureMessage: 'The import couldn’t be undone. It is still in your journal.',
};

const NO_ANSWERS = { clubs: new Map() };
// Nothing else writes to the journal while the preview is open.
const NO_TABLES = [];

const usePlanQuery = (source, answers) => {
  const query = useLiveQuery(
    NO_TABLES,
    useCallback(
      (sql, today) => source && planImport(sql, { source, answers, today }),
      [source, answers],
    ),
  );
  // The query keeps the previous file's plan until the new one resolves.
  return { ...query, data: query.data?.source === source ? query.data : undefined };
};

/** `source` is set from reading a file until its import, and `result` from then until an undo. */
const useImport = () => {
  const database = useDatabase();
  const { files } = useDeviceServices();
  const task = useFileTask();
  const [source, setSource] = useState(null);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [result, setResult] = useState(null);
  const [isUndone, setIsUndone] = useState(false);
  const planQuery = usePlanQuery(source, answers);
  const plan = planQuery.data;

  const chooseFile = () =>
    task.runTask(READ_TASK, async (onProgress) => {
      const file = await files.pickFile();
      if (file === null) return;
      setSource(null);
      setIsUndone(false);
      setAnswers(NO_ANSWERS);
      setSource(await readImportFile(file, onProgress));
      setResult(null);
    });

  const confirmImport = () =>
    task.runTask(IMPORT_TASK, async (onProgress) => {
      setResult({ plan, receipt: await applyImport(database, plan, onProgress) });
      setSource(null);
    });

  const undoImport = () =>
    task.runTask(UNDO_TASK, async (onProgress) => {
      await revertImport(database, result.receipt, onProgress);
      setResult(null);
      setIsUndone(true);
    });

  const canImport =
    plan?.answers === answers && plan.openQuestionCount === 0 && plan.changes.newCount > 0;
  // An answer can change after a failed import, so Retry must write the current plan.
  const failure =
    task.failure?.message === IMPORT_TASK.failureMessage
      ? { ...task.failure, retry: canImport ? confirmImport : undefined }
      : task.failure;

  return {
    task: { ...task, failure },
    source,
    answers,
    planQuery,
    canImport,
    result,
    isUndone,
    chooseFile,
    answerQuestion: (name, value) => setAnswers((current) => ({ ...current, [name]: value })),
    answerClub: (alias, answer) =>
      setAnswers((current) => ({ ...current, clubs: new Map(current.clubs).set(alias, answer) })),
    confirmImport,
    undoImport,
  };
};

export default useImport;
