import { useMemo, useState } from 'react';
import { View } from 'react-native';
import PropTypes from 'prop-types';
import { sumBy } from '../../helpers/collection.helper';
import { formatDay } from '../../helpers/day.helper';
import { formatCount, joinParts } from '../../helpers/format.helper';
import { getFullRoundName } from '../../helpers/roundText.helper';
import { commonStyles } from '../../styles/common.styles';
import LineChart from '../Charts/LineChart';
import DetailRow from '../DetailRow';
import IconAction from '../IconAction';
import Note from '../Note';

const ScoreTrendChart = ({ fullRounds, hasWaitingNine }) => {
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const scores = useMemo(
    () => fullRounds.map(({ rounds }) => sumBy(rounds, (round) => round.gross)),
    [fullRounds],
  );
  const index = Math.min(chosenIndex, scores.length - 1);
  const selected = fullRounds[index];
  const isOneYear =
    formatDay(fullRounds[0].playedOn, 'YYYY') === formatDay(fullRounds.at(-1).playedOn, 'YYYY');
  const bestScore = scores.reduce((best, score) => Math.min(best, score));
  const summary = `Strokes over ${formatCount(scores.length, 'round')}: best ${bestScore}, latest ${scores.at(-1)}.`;

  return (
    <>
      <LineChart
        summary={summary}
        values={scores}
        getLabel={(labelIndex) =>
          formatDay(fullRounds[labelIndex].playedOn, isOneYear ? 'D MMM' : 'MMM YYYY')
        }
        selectedIndex={index}
        onSelect={setChosenIndex}
      />
      <DetailRow
        label={`${getFullRoundName(selected)} · ${scores[index]}`}
        description={joinParts([
          formatDay(selected.playedOn),
          selected.rounds.length > 1 && 'Two nines',
        ])}
      >
        <View style={commonStyles.row}>
          <IconAction
            icon="chevron-left"
            label="Earlier round"
            isDisabled={index === 0}
            onPress={() => setChosenIndex(index - 1)}
          />
          <IconAction
            icon="chevron-right"
            label="Later round"
            isDisabled={index === scores.length - 1}
            onPress={() => setChosenIndex(index + 1)}
          />
        </View>
      </DetailRow>
      <Note
        text={hasWaitingNine ? `${summary} A lone nine joins once it has a second.` : summary}
      />
    </>
  );
};

ScoreTrendChart.propTypes = {
  fullRounds: PropTypes.array.isRequired,
  hasWaitingNine: PropTypes.bool.isRequired,
};

export default ScoreTrendChart;
