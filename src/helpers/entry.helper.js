import { describeRoundEntry } from './roundText.helper';
import { describeSessionEntry } from './session.helper';

const createEntry = (kind, record, text) => ({
  key: `${kind}-${record.id}`,
  kind,
  record,
  ...text,
});

const compareNewestFirst = ({ record: first }, { record: second }) => {
  if (first.playedOn === second.playedOn) return second.startedAt - first.startedAt;
  return first.playedOn < second.playedOn ? 1 : -1;
};

/** Returns `{ key, kind, record, title, subtitle }` for each session and round, newest first. */
export const mergeEntries = (sessions, rounds) =>
  [
    ...sessions.map((session) => createEntry('session', session, describeSessionEntry(session))),
    ...rounds.map((round) => createEntry('round', round, describeRoundEntry(round))),
  ].sort(compareNewestFirst);
