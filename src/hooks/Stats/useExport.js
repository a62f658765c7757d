import { useEffect, useEffectEvent, useState } from 'react';
import { CSV_MIME_TYPE } from '../../constants/files.constants';
import { writeExportFiles } from '../../services/export.service';
import useDatabase from '../useDatabase';
import useDeviceServices from '../useDeviceServices';
import useFileSharing from '../useFileSharing';
import useFileTask from '../useFileTask';

const EXPORT_TASK = {
  title: 'Writing your files',
  failureMessage: 'The files couldn’t be written. Check that this phone has free storage.',
};
const SHARE_TASK = { failureMessage: 'The share sheet couldn’t be opened.' };

/** Writes the export files on mount. */
const useExport = () => {
  const database = useDatabase();
  const { files } = useDeviceServices();
  const task = useFileTask();
  const shareFile = useFileSharing();
  const [isReady, setIsReady] = useState(false);

  const startExport = useEffectEvent(() =>
    task.runTask(EXPORT_TASK, async (onProgress) => {
      await writeExportFiles(database, files, onProgress);
      setIsReady(true);
    }),
  );
  useEffect(() => {
    startExport();
  }, []);

  const shareExport = (fileName) =>
    task.runTask(SHARE_TASK, () => shareFile(fileName, CSV_MIME_TYPE));

  return { task, isReady, shareExport };
};

export default useExport;
