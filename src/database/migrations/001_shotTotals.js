// shot_totals holds all-time shot counts and carry sums, so that Yardage and the shot pattern do
// not scan every shot. Triggers keep it equal to a recount; a session's type must never change.
// Key columns use 0 and '' for unknown. Sums are integer nanoyards, so they never drift.
const KEY_COLUMNS = 'clubId, type, swing, strike, shape, miss';

const formatKey = (row) => `
  coalesce(${row}.clubId, 0), (SELECT type FROM sessions WHERE id = ${row}.sessionId), ${row}.swing,
  coalesce(${row}.strike, ''), coalesce(${row}.shape, ''), coalesce(${row}.miss, '')`;

const formatCarry = (row) => `CAST(round(coalesce(${row}.carryYd, 0) * 1e9) AS INTEGER)`;

const ADD_NEW_SHOT = `
  INSERT INTO shot_totals
  VALUES (${formatKey('NEW')}, 1, NEW.carryYd IS NOT NULL, ${formatCarry('NEW')})
  ON CONFLICT DO UPDATE SET
    shotCount = shotCount + 1,
    carryCount = carryCount + excluded.carryCount,
    carryNanoYd = carryNanoYd + excluded.carryNanoYd;`;

const SUBTRACT_OLD_SHOT = `
  UPDATE shot_totals SET
    shotCount = shotCount - 1,
    carryCount = carryCount - (OLD.carryYd IS NOT NULL),
    carryNanoYd = carryNanoYd - ${formatCarry('OLD')}
  WHERE (${KEY_COLUMNS}) = (${formatKey('OLD')});`;

export const SHOT_TOTALS_SCHEMA = `
CREATE TABLE shot_totals (
  clubId INTEGER, type TEXT, swing TEXT, strike TEXT, shape TEXT, miss TEXT,
  shotCount INTEGER NOT NULL,
  carryCount INTEGER NOT NULL,
  carryNanoYd INTEGER NOT NULL,
  PRIMARY KEY (${KEY_COLUMNS})
) STRICT, WITHOUT ROWID;

CREATE TRIGGER shot_inserted AFTER INSERT ON shots BEGIN ${ADD_NEW_SHOT} END;
CREATE TRIGGER shot_updated AFTER UPDATE ON shots BEGIN ${SUBTRACT_OLD_SHOT} ${ADD_NEW_SHOT} END;
CREATE TRIGGER shot_deleted AFTER DELETE ON shots BEGIN ${SUBTRACT_OLD_SHOT} END;

CREATE TRIGGER shot_total_emptied AFTER UPDATE ON shot_totals WHEN NEW.shotCount = 0 BEGIN
  DELETE FROM shot_totals WHERE clubId = NEW.clubId AND type = NEW.type AND shotCount = 0;
END;

-- The cascade would delete shots after their session, when its type can no longer be read.
CREATE TRIGGER session_deleting BEFORE DELETE ON sessions BEGIN
  DELETE FROM shots WHERE sessionId = OLD.id;
END;
`;
