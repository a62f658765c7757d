import { createContext } from 'react';

const SettingsContext = createContext(null);

export default SettingsContext;
