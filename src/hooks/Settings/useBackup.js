import { useState } from 'react';
import { BACKUP_MIME_TYPE } from '../../constants/files.constants';
import {
  getRowCounts,
  readBackupFile,
  restoreBackup,
  writeBackupFile,
} from '../../services/backup.service';
import { updateSettings } from '../../services/settings.db.js';
import useDatabase from '../useDatabase';
import useDeviceServices from '../useDeviceServices';
import useFileSharing from '../useFileSharing';
import useFileTask from '../useFileTask';

const BACKUP_TASK = {
  title: 'Making your backup',
  failureMessage: 'The backup couldn’t be made. Check that this phone has free storage.',
};
const PICK_TASK = { failureMessage: 'That file couldn’t be read.' };
const RESTORE_TASK = {
  title: 'Loading your backup',
  failureMessage: 'The backup couldn’t be loaded. Your journal hasn’t changed.',
};

/** `preview` is `{ backup, currentCounts }` between picking a backup and confirming it. */
const useBackup = () => {
  const database = useDatabase();
  const { files } = useDeviceServices();
  const task = useFileTask();
  const shareFile = useFileSharing();
  const [preview, setPreview] = useState(null);
  const [isRestored, setIsRestored] = useState(false);

  const createBackup = () =>
    task.runTask(BACKUP_TASK, async (onProgress) => {
      await shareFile(await writeBackupFile(database, files, onProgress), BACKUP_MIME_TYPE);
      await updateSettings(database, { lastBackupAt: Date.now() });
    });

  const pickBackup = () =>
    task.runTask(PICK_TASK, async () => {
      const file = await files.pickFile();
      if (file === null) return;
      setPreview({
        backup: await readBackupFile(file),
        currentCounts: await database.read(getRowCounts),
      });
    });

  const confirmRestore = () =>
    task.runTask(RESTORE_TASK, async (onProgress) => {
      await restoreBackup(database, preview.backup, onProgress);
      setPreview(null);
      setIsRestored(true);
    });

  const cancelRestore = () => {
    task.clearFailure();
    setPreview(null);
  };

  return {
    task,
    preview,
    isRestored,
    createBackup,
    pickBackup,
    confirmRestore,
    cancelRestore,
  };
};

export default useBackup;
