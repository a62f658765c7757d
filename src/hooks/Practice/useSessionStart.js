import { ROUTES } from '../../constants/routes.constants';
import { insertSession } from '../../services/sessions.db.js';
import useDatabase from '../useDatabase';
import useFinishFlow from '../useFinishFlow';
import useSaveAction from '../useSaveAction';

/** A save action whose `run({ type, drillId })` starts a session and opens its logger. */
const useSessionStart = () => {
  const database = useDatabase();
  const finishFlow = useFinishFlow();

  return useSaveAction(async (values) =>
    finishFlow(ROUTES.LOGGER, { sessionId: await insertSession(database, values) }),
  );
};

export default useSessionStart;
