export const EXPORT_FILE_NAMES = {
  rounds: 'rounds.csv',
  sessions: 'sessions.csv',
  shots: 'shots.csv',
};

export const CSV_MIME_TYPE = 'text/csv';
export const BACKUP_MIME_TYPE = 'application/octet-stream';

export const BACKUP_FORMAT = 'strikebook-backup';
export const BACKUP_VERSION = 1;
