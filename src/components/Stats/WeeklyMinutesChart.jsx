import PropTypes from 'prop-types';
import { Polyline, Rect } from 'react-native-svg';
import { countWhere, sumBy } from '../../helpers/collection.helper';
import { formatDay } from '../../helpers/day.helper';
import { formatCount } from '../../helpers/format.helper';
import { colors } from '../../theme';
import ChartLegend from '../Charts/ChartLegend';
import Plot from '../Charts/Plot';
import Note from '../Note';

const COLUMN_WIDTH_RATIO = 0.64;
const LEGEND = [
  { label: 'Minutes', color: colors.gold, shape: 'bar' },
  { label: 'Weekly target', color: colors.text, shape: 'dash' },
];

// A step line, because each week keeps the target it had.
const formatTargetPoints = (weeks, { getX, getY }) =>
  weeks
    .flatMap(({ targetMin }, index) =>
      [index - 0.5, index + 0.5].map((edge) => `${getX(edge)},${getY(targetMin)}`),
    )
    .join(' ');

const WeeklyMinutesChart = ({ weeks }) => {
  const totalMinutes = sumBy(weeks, (week) => week.minutes);
  const summary = `${formatCount(totalMinutes, 'minute')} in ${weeks.length} weeks. Target met in ${countWhere(weeks, (week) => week.isMet)} of them.`;

  return (
    <>
      <Plot
        summary={`Minutes per week, oldest first: ${weeks.map((week) => week.minutes).join(', ')}.`}
        itemCount={weeks.length}
        min={0}
        max={Math.max(...weeks.flatMap((week) => [week.minutes, week.targetMin]))}
        getLabel={(index) => formatDay(weeks[index].weekStart, 'D MMM')}
      >
        {(scale) => (
          <>
            {weeks.map(({ weekStart, minutes }, index) => (
              <Rect
                key={weekStart}
                x={scale.getX(index - COLUMN_WIDTH_RATIO / 2)}
                y={scale.getY(minutes)}
                width={scale.slotWidth * COLUMN_WIDTH_RATIO}
                height={scale.getY(0) - scale.getY(minutes)}
                rx={3}
                fill={colors.gold}
              />
            ))}
            <Polyline
              points={formatTargetPoints(weeks, scale)}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
              strokeDasharray={[5, 3]}
            />
          </>
        )}
      </Plot>
      <ChartLegend items={LEGEND} />
      <Note text={summary} />
    </>
  );
};

WeeklyMinutesChart.propTypes = { weeks: PropTypes.array.isRequired };

export default WeeklyMinutesChart;
