import { useMemo } from 'react';
import PropTypes from 'prop-types';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import { bucketValues } from '../../helpers/chart.helper';
import { colors } from '../../theme';
import ChartLegend from './ChartLegend';
import Plot from './Plot';

const MAX_POINT_COUNT = 40;

const BUCKET_LEGEND = [
  { label: 'Average', color: colors.gold },
  { label: 'Lowest to highest', color: colors.goldBorder },
];

const formatPoints = (buckets, field, { getX, getY }) =>
  buckets.map((bucket) => `${getX(bucket.index)},${getY(bucket[field])}`).join(' ');

/**
 * Plots each of `values`, or with too many to read, their average over a lowest-to-highest band.
 */
const LineChart = ({ values, selectedIndex, onSelect, ...plotProps }) => {
  const buckets = useMemo(() => bucketValues(values, MAX_POINT_COUNT), [values]);
  const isBucketed = buckets.length < values.length;

  const handlePressPoint = ({ x, y }, { getX, getY }) => {
    const distances = values.map((value, index) => Math.hypot(getX(index) - x, getY(value) - y));
    onSelect(
      distances.reduce(
        (nearestIndex, distance, index) =>
          distance < distances[nearestIndex] ? index : nearestIndex,
        0,
      ),
    );
  };

  return (
    <>
      <Plot
        itemCount={values.length}
        min={Math.min(...buckets.map((bucket) => bucket.min))}
        max={Math.max(...buckets.map((bucket) => bucket.max))}
        onPressPoint={onSelect && handlePressPoint}
        {...plotProps}
      >
        {(scale) => (
          <>
            {isBucketed && (
              <Polygon
                points={`${formatPoints(buckets, 'max', scale)} ${formatPoints(buckets.toReversed(), 'min', scale)}`}
                fill={colors.goldBorder}
                opacity={0.6}
              />
            )}
            <Polyline
              points={formatPoints(buckets, 'mean', scale)}
              fill="none"
              stroke={colors.gold}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {!isBucketed &&
              buckets.map(({ index, mean }) => (
                <Circle
                  key={index}
                  cx={scale.getX(index)}
                  cy={scale.getY(mean)}
                  r={3}
                  fill={colors.gold}
                />
              ))}
            {selectedIndex !== undefined && (
              <Circle
                cx={scale.getX(selectedIndex)}
                cy={scale.getY(values[selectedIndex])}
                r={4}
                fill={colors.text}
              />
            )}
          </>
        )}
      </Plot>
      {isBucketed && <ChartLegend items={BUCKET_LEGEND} />}
    </>
  );
};

LineChart.propTypes = {
  values: PropTypes.arrayOf(PropTypes.number).isRequired,
  selectedIndex: PropTypes.number,
  onSelect: PropTypes.func,
};

export default LineChart;
