import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes.constants';
import { deleteSession } from '../../services/sessions.db.js';
import useDatabase from '../useDatabase';

const useSessionActions = () => {
  const database = useDatabase();
  const navigation = useNavigation();

  /** Opens a complete session's detail, or resumes an incomplete one where it was left. */
  const openSession = ({ id: sessionId, complete, journalOpenedAt }) => {
    navigation.navigate(complete ? ROUTES.SESSION_DETAIL : ROUTES.LOGGER, { sessionId });
    if (journalOpenedAt) navigation.navigate(ROUTES.JOURNAL, { sessionId });
  };

  return {
    openSession,
    removeSession: (sessionId) => deleteSession(database, sessionId),
  };
};

export default useSessionActions;
