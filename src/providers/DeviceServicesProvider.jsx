import { useMemo } from 'react';
import PropTypes from 'prop-types';
import DeviceServicesContext from '../context/DeviceServices.context';

const DeviceServicesProvider = ({ files, reminders, children }) => {
  const services = useMemo(() => ({ files, reminders }), [files, reminders]);
  return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
};

DeviceServicesProvider.propTypes = {
  files: PropTypes.object.isRequired,
  reminders: PropTypes.object.isRequired,
  children: PropTypes.node.isRequired,
};

export default DeviceServicesProvider;
