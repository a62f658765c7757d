import { Fragment, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import PropTypes from 'prop-types';
import { Line, Svg, Text } from 'react-native-svg';
import { createTicks } from '../../helpers/chart.helper';
import { colors, typography } from '../../theme';
import ChartFigure from './ChartFigure';

const HEIGHT = 160;
const MARGIN = { top: 10, right: 4, bottom: 24, left: 36 };
const INITIAL_WIDTH = 300;
const AXIS_TEXT = {
  fill: colors.quiet,
  fontFamily: typography.tiny.fontFamily,
  fontSize: typography.tiny.fontSize,
};

const getAxisLabels = (itemCount, getX, right) => {
  const middleIndex = Math.floor(itemCount / 2);
  const middle = { index: middleIndex, x: getX(middleIndex), textAnchor: 'middle' };
  const first = { index: 0, x: MARGIN.left, textAnchor: 'start' };
  const last = { index: itemCount - 1, x: right, textAnchor: 'end' };
  if (itemCount > 3) return [first, middle, last];
  return Array.from({ length: itemCount }, (_, index) => ({ ...middle, index, x: getX(index) }));
};

/**
 * Axes for `itemCount` evenly spaced items with values from `min` to `max`. `children(scale)` draws
 * the marks, and `onPressPoint(point, scale)` receives taps; `scale` is `{ getX, getY, slotWidth
 * }`.
 */
const Plot = ({ summary, itemCount, min, max, getLabel, onPressPoint, children }) => {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const ticks = createTicks(min, max);
  const right = width - MARGIN.right;
  const bottom = HEIGHT - MARGIN.bottom;
  const slotWidth = (right - MARGIN.left) / itemCount;
  const scale = {
    slotWidth,
    getX: (index) => MARGIN.left + (index + 0.5) * slotWidth,
    getY: (value) =>
      bottom - ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (bottom - MARGIN.top),
  };

  // A hidden screen lays out at width 0, which must not collapse the plot.
  const handleLayout = ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width);

  // A touch reports locationX and locationY; a browser click reports offsetX and offsetY.
  const handlePress = ({ nativeEvent: { locationX, locationY, offsetX, offsetY } }) =>
    onPressPoint({ x: locationX ?? offsetX, y: locationY ?? offsetY }, scale);

  return (
    <ChartFigure summary={summary} onLayout={handleLayout}>
      <Svg width="100%" height={HEIGHT}>
        {ticks.map((tick) => (
          <Fragment key={tick}>
            <Line
              x1={MARGIN.left}
              x2={right}
              y1={scale.getY(tick)}
              y2={scale.getY(tick)}
              stroke={colors.border}
            />
            <Text {...AXIS_TEXT} x={MARGIN.left - 5} y={scale.getY(tick) + 4} textAnchor="end">
              {tick}
            </Text>
          </Fragment>
        ))}
        {getAxisLabels(itemCount, scale.getX, right).map(({ index, ...position }) => (
          <Text key={index} {...AXIS_TEXT} {...position} y={HEIGHT - 4}>
            {getLabel(index)}
          </Text>
        ))}
        {children(scale)}
      </Svg>
      {onPressPoint && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={handlePress}
        />
      )}
    </ChartFigure>
  );
};

Plot.propTypes = {
  summary: PropTypes.string.isRequired,
  itemCount: PropTypes.number.isRequired,
  min: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  getLabel: PropTypes.func.isRequired,
  onPressPoint: PropTypes.func,
  children: PropTypes.func.isRequired,
};

export default Plot;
