// Parent tables precede the tables that reference them.
export const TABLES = {
  SETTINGS: 'settings',
  WEEKLY_TARGETS: 'weekly_targets',
  CLUBS: 'clubs',
  CLUB_ALIASES: 'club_aliases',
  CLUB_SELECTIONS: 'club_selections',
  SESSIONS: 'sessions',
  SHOTS: 'shots',
  PUTTS: 'putts',
  ROUNDS: 'rounds',
  HOLES: 'holes',
  UNDO_STEPS: 'undo_steps',
  GOALS: 'goals',
};

export const ALL_TABLES = Object.values(TABLES);
export const JOURNAL_TABLES = ALL_TABLES.filter((table) => table !== TABLES.SETTINGS);
export const PRACTICE_TABLES = [TABLES.SESSIONS, TABLES.SHOTS, TABLES.PUTTS, TABLES.CLUBS];
export const ROUND_TABLES = [TABLES.ROUNDS, TABLES.HOLES];
