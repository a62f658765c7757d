import { useEffect, useReducer } from 'react';
import PropTypes from 'prop-types';
import StartupStatus from '../components/StartupStatus';
import DatabaseContext from '../context/Database.context';
import { NewerSchemaError } from '../database/migrate';
import { INITIAL_QUERY_STATE, queryReducer } from '../reducers/query.reducer';
import { openJournalDatabase } from '../services/journal.db.js';

const DatabaseProvider = ({ openConnection, children }) => {
  const [{ data: database, error, attemptCount }, dispatch] = useReducer(
    queryReducer,
    INITIAL_QUERY_STATE,
  );

  useEffect(() => {
    openConnection()
      .then(openJournalDatabase)
      .then(
        (data) => dispatch({ type: 'resolved', data }),
        (openError) => dispatch({ type: 'rejected', error: openError }),
      );
  }, [openConnection, attemptCount]);

  if (database === undefined) {
    return (
      <StartupStatus
        hasFailed={error !== null}
        isNewerJournal={error instanceof NewerSchemaError}
        onRetry={() => dispatch({ type: 'retried' })}
      />
    );
  }
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
};

DatabaseProvider.propTypes = {
  openConnection: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default DatabaseProvider;
