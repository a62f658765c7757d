import { FileError } from '../helpers/fileError.helper';
import useDeviceServices from './useDeviceServices';

/** Returns `shareFile(fileName, mimeType)`, which throws a FileError if the device cannot share. */
const useFileSharing = () => {
  const { files } = useDeviceServices();

  return async (fileName, mimeType) => {
    if (await files.shareFile(fileName, mimeType)) return;
    throw new FileError(`Sharing isn’t available on this device. Strikebook has kept ${fileName}.`);
  };
};

export default useFileSharing;
