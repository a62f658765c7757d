// Conventions: `*On` columns hold a local calendar day (YYYY-MM-DD), `*At` columns hold epoch
// milliseconds, and NULL means unknown. AUTOINCREMENT keeps a deleted id from being reused, which
// undo steps and navigation routes rely on.
export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  distanceUnit TEXT NOT NULL CHECK (distanceUnit IN ('yd', 'm')),
  puttUnit TEXT NOT NULL CHECK (puttUnit IN ('ft', 'm')),
  reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
  reminderWeekday INTEGER NOT NULL CHECK (reminderWeekday BETWEEN 0 AND 6),
  reminderHour INTEGER NOT NULL CHECK (reminderHour BETWEEN 0 AND 23),
  reminderMinute INTEGER NOT NULL CHECK (reminderMinute BETWEEN 0 AND 59),
  lastBackupAt INTEGER,
  proUnlocked INTEGER NOT NULL DEFAULT 0 CHECK (proUnlocked IN (0, 1)),
  proSource TEXT NOT NULL DEFAULT 'none'
    CHECK (proSource IN ('none', 'purchase', 'legacy', 'family')),
  lastEntitlementCheck INTEGER
) STRICT;

CREATE TABLE weekly_targets (
  startsOn TEXT PRIMARY KEY CHECK (startsOn IS date(startsOn)),
  targetMin INTEGER NOT NULL CHECK (targetMin > 0)
) STRICT;

CREATE TABLE clubs (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  name TEXT NOT NULL UNIQUE CHECK (name <> ''),
  kind TEXT NOT NULL CHECK (kind IN ('driver', 'wood', 'hybrid', 'iron', 'wedge', 'putter')),
  loft REAL CHECK (loft > 0),
  carryYd REAL CHECK (carryYd > 0),
  totalYd REAL CHECK (totalYd > 0 AND totalYd >= carryYd),
  sortOrder INTEGER NOT NULL,
  retired INTEGER NOT NULL DEFAULT 0 CHECK (retired IN (0, 1))
) STRICT;

-- The user's answer for a club name that an imported file used.
CREATE TABLE club_aliases (
  alias TEXT PRIMARY KEY,
  clubId INTEGER NOT NULL REFERENCES clubs ON DELETE CASCADE
) STRICT;

-- When each club was last selected in the logger, and its target, for each practice type.
CREATE TABLE club_selections (
  clubId INTEGER NOT NULL REFERENCES clubs ON DELETE CASCADE,
  practiceType TEXT NOT NULL,
  targetText TEXT,
  targetYd REAL CHECK (targetYd > 0),
  selectedAt INTEGER NOT NULL,
  PRIMARY KEY (clubId, practiceType)
) STRICT;

CREATE TABLE sessions (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  type TEXT NOT NULL CHECK (
    type IN ('full_swing', 'wedges', 'chipping', 'pitching', 'bunker', 'putting', 'on_course')
  ),
  playedOn TEXT NOT NULL CHECK (playedOn IS date(playedOn)),
  startedAt INTEGER NOT NULL,
  complete INTEGER NOT NULL DEFAULT 0 CHECK (complete IN (0, 1)),
  durationMin INTEGER CHECK (durationMin > 0),
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  mood INTEGER CHECK (mood BETWEEN 1 AND 5),
  energy INTEGER CHECK (energy BETWEEN 1 AND 5),
  drillId TEXT,
  -- Logger state that Resume restores.
  journalOpenedAt INTEGER,
  selectedSwing TEXT NOT NULL DEFAULT 'full',
  selectedDistanceFt REAL,
  -- The four text fields below, normalized for search.
  searchText TEXT NOT NULL DEFAULT '',
  swingThought TEXT NOT NULL DEFAULT '',
  clicked TEXT NOT NULL DEFAULT '',
  nextWork TEXT NOT NULL DEFAULT '',
  notes TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX sessions_by_day ON sessions (playedOn, startedAt);
CREATE INDEX sessions_by_type ON sessions (type, playedOn, startedAt);
CREATE INDEX sessions_by_drill ON sessions (drillId) WHERE drillId IS NOT NULL;
CREATE INDEX sessions_incomplete ON sessions (startedAt) WHERE complete = 0;

CREATE TABLE shots (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  sessionId INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
  clubId INTEGER REFERENCES clubs,
  targetText TEXT,
  targetYd REAL CHECK (targetYd > 0),
  swing TEXT NOT NULL DEFAULT 'full' CHECK (swing IN ('full', 'three_quarter', 'half')),
  strike TEXT CHECK (strike IN ('pure', 'solid', 'poor')),
  onTarget INTEGER CHECK (onTarget IN (0, 1)),
  shape TEXT CHECK (shape IN ('hook', 'draw', 'straight', 'fade', 'slice')),
  miss TEXT CHECK (miss IN ('left', 'right', 'short', 'long', 'fat', 'thin', 'topped', 'shank')),
  carryYd REAL CHECK (carryYd > 0 AND carryYd <= 400),
  drillStep INTEGER CHECK (drillStep >= 0),
  createdAt INTEGER NOT NULL,
  CHECK (NOT (onTarget = 1 AND miss IN ('left', 'right', 'short', 'long')))
) STRICT;
CREATE INDEX shots_by_session ON shots (sessionId, clubId);
CREATE INDEX shots_by_carry ON shots (clubId, carryYd, swing, strike, miss, sessionId)
  WHERE carryYd IS NOT NULL;

CREATE TABLE putts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  sessionId INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
  distanceFt REAL NOT NULL CHECK (distanceFt > 0),
  made INTEGER NOT NULL CHECK (made IN (0, 1)),
  missSide TEXT CHECK (missSide IN ('low', 'high', 'short', 'long')),
  drillStep INTEGER CHECK (drillStep >= 0),
  createdAt INTEGER NOT NULL,
  CHECK (made = 0 OR missSide IS NULL)
) STRICT;
CREATE INDEX putts_by_session ON putts (sessionId);
CREATE INDEX putts_by_distance ON putts (distanceFt, made);

-- A round has either a totalScore or one row in holes for each of its holes.
CREATE TABLE rounds (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  playedOn TEXT NOT NULL CHECK (playedOn IS date(playedOn)),
  course TEXT NOT NULL,
  tees TEXT NOT NULL DEFAULT '',
  rating REAL,
  slope INTEGER CHECK (slope BETWEEN 55 AND 155),
  holeCount INTEGER NOT NULL CHECK (holeCount IN (9, 18)),
  firstHole INTEGER NOT NULL CHECK (firstHole = 1 OR (firstHole = 10 AND holeCount = 9)),
  totalScore INTEGER CHECK (totalScore >= holeCount),
  currentHole INTEGER CHECK (currentHole BETWEEN 1 AND 18),
  startedAt INTEGER NOT NULL,
  completedAt INTEGER,
  CHECK ((rating IS NULL) = (slope IS NULL)),
  CHECK (CASE holeCount WHEN 9 THEN rating BETWEEN 25 AND 40 ELSE rating BETWEEN 55 AND 80 END)
) STRICT;
CREATE INDEX rounds_by_day ON rounds (playedOn);
CREATE INDEX rounds_by_completion ON rounds (completedAt);

-- tee is 'missed' when the side is unknown. It is always NULL on a par 3.
CREATE TABLE holes (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  roundId INTEGER NOT NULL REFERENCES rounds ON DELETE CASCADE,
  number INTEGER NOT NULL CHECK (number BETWEEN 1 AND 18),
  par INTEGER NOT NULL CHECK (par BETWEEN 3 AND 6),
  score INTEGER CHECK (score BETWEEN 1 AND 20),
  putts INTEGER CHECK (putts >= 0),
  tee TEXT CHECK (tee IN ('fairway', 'left', 'right', 'missed')),
  penalties INTEGER DEFAULT 0 CHECK (penalties >= 0),
  greensideBunker INTEGER DEFAULT 0 CHECK (greensideBunker IN (0, 1)),
  pickedUp INTEGER NOT NULL DEFAULT 0 CHECK (pickedUp IN (0, 1)),
  UNIQUE (roundId, number),
  CHECK (coalesce(putts, 0) + coalesce(penalties, 0) < score),
  CHECK (par > 3 OR tee IS NULL),
  CHECK (pickedUp = 0 OR (score IS NOT NULL AND putts IS NULL))
) STRICT;
CREATE INDEX holes_unscored ON holes (roundId) WHERE score IS NULL;

-- previousRow is the JSON of the shot, putt or hole before the tap; NULL if the tap created it.
CREATE TABLE undo_steps (
  id INTEGER PRIMARY KEY,
  sessionId INTEGER REFERENCES sessions ON DELETE CASCADE,
  roundId INTEGER REFERENCES rounds ON DELETE CASCADE,
  changedRowId INTEGER NOT NULL,
  previousRow TEXT,
  CHECK ((sessionId IS NULL) <> (roundId IS NULL))
) STRICT;

-- startsOn and startedAt mark the goal's creation or latest edit. Met and missed are derived.
CREATE TABLE goals (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  metric TEXT NOT NULL CHECK (
    metric IN (
      'weekly_minutes', 'fairway_pct', 'gir_pct', 'putts_per_round', 'three_putts_per_round',
      'handicap'
    )
  ),
  target REAL NOT NULL,
  deadline TEXT CHECK (deadline IS date(deadline)),
  startsOn TEXT NOT NULL CHECK (startsOn IS date(startsOn)),
  startedAt INTEGER NOT NULL,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1))
) STRICT;
`;
