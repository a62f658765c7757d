import PropTypes from 'prop-types';
import { formatDay } from '../../helpers/day.helper';
import { compareAttempts, getMaxScore } from '../../helpers/drill.helper';
import { formatCount, NO_VALUE } from '../../helpers/format.helper';
import LineChart from '../Charts/LineChart';
import Note from '../Note';
import Panel from '../Panel';
import StatGrid from '../StatGrid';

/** The last attempt, the personal best and the history chart, beside the `current` score if any. */
const DrillRecords = ({ drill, history, current }) => {
  const { attempts, lastScore, bestScore, isNewBest } = compareAttempts(history, current);
  const createTile = (label, score) => ({
    label,
    value: String(score ?? NO_VALUE),
    basis: `of ${getMaxScore(drill)}`,
  });

  return (
    <>
      <StatGrid
        stats={[
          current && createTile('Score', current.score),
          createTile('Last time', lastScore),
          createTile('Your best', bestScore),
        ].filter(Boolean)}
      />
      {isNewBest && <Note icon="trophy-outline" tone="gold" text="A new personal best." />}
      {current && !current.isFinished && (
        <Note
          text={`Stopped after ${current.ballCount} of ${drill.steps.length} balls, so it sets no record.`}
        />
      )}
      {attempts.length > 0 && (
        <Panel caption="Points by attempt">
          <LineChart
            summary={`Points over ${formatCount(attempts.length, 'attempt')}: best ${bestScore}, latest ${attempts.at(-1).score}.`}
            values={attempts.map(({ score }) => score)}
            getLabel={(index) => formatDay(attempts[index].playedOn, 'D MMM YY')}
          />
        </Panel>
      )}
    </>
  );
};

DrillRecords.propTypes = {
  drill: PropTypes.object.isRequired,
  history: PropTypes.array.isRequired,
  current: PropTypes.object,
};

export default DrillRecords;
