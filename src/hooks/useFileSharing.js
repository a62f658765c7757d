import { FileError } from '../helpers/fileError.helper';
import useDeviceServices from './useDeviceServices';

/** Returns `shareFile(fileName, mimeType)`, which reports its failures through `runTask`. */
const useFileSharing = (runTask) => {
  const { files } = useDeviceServices();

  return (fileName, mimeType) =>
    runTask({ failureMessage: 'The share sheet couldn’t be opened.' }, async () => {
      if (await files.shareFile(fileName, mimeType)) return;
      throw new FileError(
        `Sharing isn’t available on this device. Strikebook has kept ${fileName}.`,
      );
    });
};

export default useFileSharing;
