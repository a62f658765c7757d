import { createContext } from 'react';

const DeviceServicesContext = createContext(null);

export default DeviceServicesContext;
