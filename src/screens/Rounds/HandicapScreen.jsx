import EntryCard from '../../components/EntryCard';
import FigureTable from '../../components/FigureTable';
import FlowLayout from '../../components/Layout/FlowLayout';
import ScrollBody from '../../components/Layout/ScrollBody';
import Panel from '../../components/Panel';
import QueryContent from '../../components/QueryContent';
import HandicapPanel from '../../components/Rounds/HandicapPanel';
import SectionTitle from '../../components/SectionTitle';
import TextPanel from '../../components/TextPanel';
import { formatDay } from '../../helpers/day.helper';
import { formatTenths, joinParts } from '../../helpers/format.helper';
import { describeRoundEntry, getFullRoundName } from '../../helpers/roundText.helper';
import useRoundActions from '../../hooks/Rounds/useRoundActions';
import { useHandicapSummary } from '../../hooks/Rounds/useRoundQueries';

const COLUMNS = [{ label: 'Gross' }, { label: 'Adjusted' }, { label: 'Diff.', tone: 'gold' }];

const METHOD_PARAGRAPHS = [
  'Your adjusted gross counts each hole at no more than par + 2. A round entered as a total counts as it stands.',
  'A round’s differential is its adjusted gross minus the course rating, times 113, divided by the slope. Two nines pair up in date order, with their ratings added and their slopes averaged.',
  'The estimate averages the lowest of your last 20 differentials: one of three, rising to eight of 20. It stops at 54.0.',
  'It is an unofficial estimate. Your club’s figure is worked out a little differently, and only that one counts in competitions.',
];

const createEntryRow = (entry, openRound) => ({
  key: entry.rounds[0].id,
  name: getFullRoundName(entry),
  note: joinParts([
    formatDay(entry.playedOn),
    entry.rounds.length > 1 && 'Two nines',
    entry.isCounted && 'Counts',
  ]),
  noteTone: entry.isCounted ? 'gold' : 'quiet',
  figures: [entry.gross, entry.adjustedGross, formatTenths(entry.differential)],
  onPress: () => openRound(entry.rounds.at(-1)),
});

const HandicapScreen = () => {
  const { openRound } = useRoundActions();
  const query = useHandicapSummary();

  return (
    <FlowLayout title="Handicap estimate">
      <ScrollBody>
        <QueryContent query={query}>
          {(summary) => (
            <>
              <HandicapPanel summary={summary} />
              {summary.waitingNine && (
                <>
                  <SectionTitle title="Waiting for a second nine" />
                  <EntryCard
                    day={summary.waitingNine.playedOn}
                    {...describeRoundEntry(summary.waitingNine)}
                    onPress={() => openRound(summary.waitingNine)}
                  />
                </>
              )}
              {summary.entries.length > 0 && (
                <Panel caption="Latest differentials">
                  <FigureTable
                    nameLabel="Round"
                    columns={COLUMNS}
                    rows={summary.entries.map((entry) => createEntryRow(entry, openRound))}
                  />
                </Panel>
              )}
            </>
          )}
        </QueryContent>
        <TextPanel caption="How it is worked out" paragraphs={METHOD_PARAGRAPHS} />
      </ScrollBody>
    </FlowLayout>
  );
};

export default HandicapScreen;
