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

/** Writes the export files on mount. */
const useExport = () => {
  const database = useDatabase();
  const { files } = useDeviceServices();
  const task = useFileTask();
  const shareFile = useFileSharing(task.runTask);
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

  return { task, isReady, shareExport: (fileName) => shareFile(fileName, CSV_MIME_TYPE) };
};

export default useExport;
