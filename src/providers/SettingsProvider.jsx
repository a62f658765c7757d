import PropTypes from 'prop-types';
import StartupStatus from '../components/StartupStatus';
import { TABLES } from '../constants/tables.constants';
import SettingsContext from '../context/Settings.context';
import useLiveQuery from '../hooks/useLiveQuery';
import { getSettings } from '../services/settings.db.js';

const SETTINGS_TABLES = [TABLES.SETTINGS];

const SettingsProvider = ({ children }) => {
  const { data: settings, error, retry } = useLiveQuery(SETTINGS_TABLES, getSettings);

  if (settings === undefined) return <StartupStatus hasFailed={error !== null} onRetry={retry} />;
  return <SettingsContext value={settings}>{children}</SettingsContext>;
};

SettingsProvider.propTypes = { children: PropTypes.node.isRequired };

export default SettingsProvider;
