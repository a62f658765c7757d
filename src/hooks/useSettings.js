import SettingsContext from '../context/Settings.context';
import useRequiredContext from './useRequiredContext';

/** Returns the settings row. */
const useSettings = () => useRequiredContext(SettingsContext, 'SettingsProvider');

export default useSettings;
