import { useEffect, useMemo, useState } from 'react';
import { JOURNAL_RATING_LABELS, JOURNAL_TEXT_LABELS } from '../../constants/practice.constants';
import { formatDay, getLaterDay } from '../../helpers/day.helper';
import { formatFieldNumber } from '../../helpers/format.helper';
import { getElapsedMinutes } from '../../helpers/session.helper';
import { createJournalFormSchema, journalSchema } from '../../schemas/journal.schema';
import { completeSession, updateJournal } from '../../services/sessions.db.js';
import useCalendar from '../useCalendar';
import useDatabase from '../useDatabase';
import useSchemaForm from '../useSchemaForm';
import useWriteQueue from '../useWriteQueue';

const FIELD_LABELS = {
  ...JOURNAL_RATING_LABELS,
  ...JOURNAL_TEXT_LABELS,
  playedOn: 'Date',
  durationMin: 'Duration',
};

/** The journal form. Each field is written as it changes; `saveJournal` completes the session. */
const useJournalForm = (detail) => {
  const database = useDatabase();
  const { today } = useCalendar();
  const queue = useWriteQueue();
  const elapsedMinutes = getElapsedMinutes(
    detail.session,
    detail.balls.at(-1),
    detail.session.journalOpenedAt,
  );
  const [initialSession] = useState(detail.session);
  const { id, complete, playedOn, durationMin } = initialSession;

  // After travelling west, `playedOn` can be later than `today` and must stay valid.
  const schema = useMemo(
    () => createJournalFormSchema(getLaterDay(today, playedOn)),
    [today, playedOn],
  );
  const defaultValues = {
    ...journalSchema.parse(initialSession),
    playedOn: formatDay(playedOn),
    durationMin: formatFieldNumber(complete ? durationMin : (durationMin ?? elapsedMinutes)),
  };
  const form = useSchemaForm(schema, defaultValues, { mode: 'onChange' });

  const { subscribe } = form;
  const { enqueue } = queue;
  useEffect(() => {
    const saveField = ({ name, values }) => {
      if (!name) return;
      const { success, data } = schema.shape[name].safeParse(values[name]);
      // Over-long text keeps its last valid draft. An invalid date or duration reverts, because
      // its last valid draft is only a prefix of what was typed.
      if (!success && name in JOURNAL_TEXT_LABELS) return;
      const changes = { [name]: success ? data : initialSession[name] };
      enqueue({
        label: FIELD_LABELS[name],
        key: name,
        run: () => updateJournal(database, id, changes),
      });
    };
    return subscribe({ formState: { values: true }, callback: saveField });
  }, [database, id, initialSession, schema, subscribe, enqueue]);

  return {
    form,
    queue,
    hasUnsavedInput: queue.unsavedText !== '' || Object.keys(form.formState.errors).length > 0,
    wasComplete: complete,
    saveJournal: (journal) => completeSession(database, id, journal),
  };
};

export default useJournalForm;
