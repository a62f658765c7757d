import { formatDay, getLocalDay } from './day.helper';

export const describeLastBackup = (lastBackupAt) =>
  lastBackupAt === null
    ? 'No backup made yet'
    : `Last backup made ${formatDay(getLocalDay(lastBackupAt))}`;
