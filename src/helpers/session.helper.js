import { MAX_SESSION_MINUTES } from '../constants/limits.constants';
import { PRACTICE_TYPE_LABELS } from '../constants/practice.constants';
import { MS_PER_MINUTE } from './day.helper';
import { findDrill } from './drill.helper';
import { formatCount, joinParts } from './format.helper';

const IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;
const MAX_EXCERPT_LENGTH = 120;

export const isPuttingSession = (session) => session.type === 'putting';

/** A "ball" is a putt in a putting session and a shot in any other. */
export const getBallNoun = (session) => (isPuttingSession(session) ? 'putt' : 'shot');

/**
 * Returns the minutes from the session's start to `finishedAt`. If `lastBall` is by then past the
 * idle timeout, they end at that ball. Null if beyond the session limit.
 */
export const getElapsedMinutes = ({ startedAt }, lastBall, finishedAt) => {
  const isIdle = lastBall !== undefined && finishedAt - lastBall.createdAt > IDLE_TIMEOUT_MS;
  const minutes = Math.round(
    ((isIdle ? lastBall.createdAt : finishedAt) - startedAt) / MS_PER_MINUTE,
  );
  return minutes > MAX_SESSION_MINUTES ? null : Math.max(minutes, 1);
};

export const getSessionName = (session) =>
  findDrill(session.drillId)?.name ?? PRACTICE_TYPE_LABELS[session.type];

const describeBallCounts = ({ shotCount, puttCount, madeCount }) => {
  if (puttCount > 0) return `${madeCount} of ${puttCount} holed`;
  return shotCount > 0 ? formatCount(shotCount, 'shot') : '';
};

/** Returns the card text for a `session` list row, which carries its ball counts. */
export const describeSessionEntry = (session) => {
  const excerpt = [session.clicked, session.swingThought, session.nextWork, session.notes]
    .map((text) => text.trim().split('\n')[0].slice(0, MAX_EXCERPT_LENGTH))
    .find(Boolean);
  return {
    title: joinParts([
      getSessionName(session),
      session.durationMin && `${session.durationMin} min`,
    ]),
    subtitle:
      joinParts([!session.complete && 'In progress', describeBallCounts(session), excerpt]) ||
      'No notes',
  };
};
