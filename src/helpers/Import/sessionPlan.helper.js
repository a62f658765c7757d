import { MAX_SESSION_MINUTES } from '../../constants/limits.constants';
import { groupBy } from '../collection.helper';
import { MS_PER_MINUTE } from '../day.helper';

const getSessionKey = ({ playedOn, type }) => `${playedOn}|${type}`;

const getFirstTime = (shots) =>
  shots.reduce((time, shot) => Math.min(time, shot.createdAt), Infinity);

/** Returns the minutes from the first timed shot to the last, or 0 without two distinct times. */
const getSpanMinutes = (shots) => {
  const timedShots = shots.filter((shot) => shot.isTimed);
  const lastTime = timedShots.reduce((time, shot) => Math.max(time, shot.createdAt), -Infinity);
  const spanMs = lastTime - getFirstTime(timedShots);
  return spanMs > 0 ? Math.max(Math.round(spanMs / MS_PER_MINUTE), 1) : 0;
};

const addMinutes = (storedMinutes, addedMinutes) => {
  const minutes = (storedMinutes ?? 0) + addedMinutes;
  return minutes > 0 && minutes <= MAX_SESSION_MINUTES ? minutes : storedMinutes;
};

/**
 * Groups the `shots` that are not `duplicates` into one session for each day and practice type.
 * `storedSession` is the one of `importedSessions` that a session extends, if any.
 */
export const planSessions = (shots, duplicates, importedSessions) => {
  const importedByKey = groupBy(importedSessions, getSessionKey);
  return [...groupBy(shots, getSessionKey)]
    .map(([key, sessionShots]) => {
      const [{ playedOn, type }] = sessionShots;
      const storedSession = importedByKey.get(key)?.[0] ?? null;
      const knownShots = sessionShots.filter((shot) => duplicates.has(shot));
      const addedMinutes = getSpanMinutes(sessionShots) - getSpanMinutes(knownShots);
      return {
        playedOn,
        type,
        storedSession,
        startedAt: getFirstTime(sessionShots),
        durationMin: addMinutes(storedSession?.durationMin ?? null, addedMinutes),
        shots: sessionShots.filter((shot) => !duplicates.has(shot)),
      };
    })
    .filter((session) => session.shots.length > 0);
};
