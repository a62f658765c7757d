export const EXPORT_FILE_NAMES = {
  rounds: 'rounds.csv',
  sessions: 'sessions.csv',
  shots: 'shots.csv',
};

export const CSV_MIME_TYPE = 'text/csv';
