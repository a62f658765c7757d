import DeviceServicesContext from '../context/DeviceServices.context';
import useRequiredContext from './useRequiredContext';

/** Returns the `{ files, reminders }` services that the entry point passed to App. */
const useDeviceServices = () => useRequiredContext(DeviceServicesContext, 'DeviceServicesProvider');

export default useDeviceServices;
