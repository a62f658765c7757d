export const ROUTES = {
  TABS: 'Tabs',
  HOME: 'Home',
  PRACTICE: 'Practice',
  ROUNDS: 'Rounds',
  STATS: 'Stats',
  YARDAGE: 'Yardage',

  NEW_SESSION: 'NewSession',
  DRILL: 'Drill',
  LOGGER: 'Logger',
  BALL_LIST: 'BallList',
  BALL_EDIT: 'BallEdit',
  JOURNAL: 'Journal',
  SESSION_DETAIL: 'SessionDetail',

  ROUND_SETUP: 'RoundSetup',
  SCORECARD: 'Scorecard',
  ROUND_SUMMARY: 'RoundSummary',
  HANDICAP: 'Handicap',

  GOALS: 'Goals',
  GOAL_FORM: 'GoalForm',

  EXPORT: 'Export',

  DISTANCES_FORM: 'DistancesForm',
  CLUB_DETAIL: 'ClubDetail',
  CLUB_FORM: 'ClubForm',

  SETTINGS: 'Settings',
  BACKUP: 'Backup',
  IMPORT: 'Import',
  BAG: 'Bag',
  ABOUT: 'About',
};
