import { useMemo } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { applyBallChange } from '../../reducers/sessionDetail.reducer';
import { insertBall, undoBallChange, updateLastBall } from '../../services/balls.db.js';
import { saveClubSelection } from '../../services/clubSelections.db.js';
import { playHaptic } from '../../services/haptics.service';
import { updateLoggerState } from '../../services/sessions.db.js';
import useDatabase from '../useDatabase';
import useSettings from '../useSettings';
import useWriteQueue from '../useWriteQueue';

/**
 * The logger's writes. Each goes through `queue` and reaches the screen through `updateData` only
 * once it has committed. `logger` is referentially stable.
 */
const useLogger = ({ id, type, drillId }, updateData) => {
  const queue = useWriteQueue();
  const { enqueue } = queue;
  const database = useDatabase();
  const navigation = useNavigation();
  const { distanceUnit, puttUnit } = useSettings();

  const logger = useMemo(() => {
    const session = { id, type, drillId, complete: false };

    const enqueueBallWrite = (label, hapticEffect, write) => {
      const run = async () => {
        const change = await write();
        if (change !== null) updateData((detail) => applyBallChange(detail, change));
      };
      enqueue({ label, run });
      playHaptic(hapticEffect);
    };

    const saveState = (label, column, value) =>
      enqueue({
        label,
        key: column,
        run: () => updateLoggerState(database, id, { [column]: value }),
      });

    const openJournal = async () => {
      await updateLoggerState(database, id, { journalOpenedAt: Date.now() });
      navigation.navigate(ROUTES.JOURNAL, { sessionId: id });
    };

    return {
      logBall: (label, values) => {
        const ball = { ...values, createdAt: Date.now() };
        enqueueBallWrite(label, 'log', () =>
          insertBall(database, session, ball, { distanceUnit, puttUnit }),
        );
      },
      changeLastBall: (label, getChanges) =>
        enqueueBallWrite(label, 'select', () => updateLastBall(database, session, getChanges)),
      undo: () => enqueueBallWrite('Undo', 'undo', () => undoBallChange(database, session)),
      saveState,
      saveSelection: (selection) =>
        enqueue({ label: 'Club and target', run: () => saveClubSelection(database, selection) }),
      markJournalClosed: () => saveState('Your place in the session', 'journalOpenedAt', null),
      // Queued, so the journal opens only after every earlier tap is saved.
      finish: () => enqueue({ label: 'Finish', key: 'journalOpenedAt', run: openJournal }),
    };
  }, [database, navigation, id, type, drillId, distanceUnit, puttUnit, enqueue, updateData]);

  useFocusEffect(logger.markJournalClosed);

  return { logger, queue };
};

export default useLogger;
