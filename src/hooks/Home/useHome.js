import { JOURNAL_TABLES } from '../../constants/tables.constants';
import { getHomeSummary } from '../../services/home.db.js';
import useSessionActions from '../Practice/useSessionActions';
import useRoundActions from '../Rounds/useRoundActions';
import useLiveQuery from '../useLiveQuery';

const useHome = () => {
  const { openSession, removeSession } = useSessionActions();
  const { openRound, removeRound } = useRoundActions();

  return {
    query: useLiveQuery(JOURNAL_TABLES, getHomeSummary),
    openEntry: ({ kind, record }) => (kind === 'session' ? openSession(record) : openRound(record)),
    removeEntry: ({ kind, record }) =>
      kind === 'session' ? removeSession(record.id) : removeRound(record.id),
  };
};

export default useHome;
