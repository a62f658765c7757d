import DatabaseContext from '../context/Database.context';
import useRequiredContext from './useRequiredContext';

const useDatabase = () => useRequiredContext(DatabaseContext, 'DatabaseProvider');

export default useDatabase;
