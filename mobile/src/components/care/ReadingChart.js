import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text } from 'react-native-svg';

import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../styles/tokens';
import { getRatedValue, rateReading } from '../../utils/readings';

const HEIGHT = 190;
const MARGINS = { top: 12, right: 12, bottom: 30, left: 46 };
const VALUE_PADDING_RATIO = 0.2;
const LABEL_FONT_SIZE = 12;

/** Maps `domain` onto `range`. A domain of one value maps to the middle. */
function createScale([low, high], [start, end]) {
  return (value) => start + (high > low ? (value - low) / (high - low) : 0.5) * (end - start);
}

function Plot({ readings, healthyRange, width }) {
  const { colors } = useTheme();
  const { formatDate, formatNumber } = useFormatters();
  const { minimum, maximum } = healthyRange;
  const [left, right] = [MARGINS.left, width - MARGINS.right];
  const values = readings.map(getRatedValue);
  const [lowest, highest] = [Math.min(minimum, ...values), Math.max(maximum, ...values)];
  const padding = (highest - lowest) * VALUE_PADDING_RATIO;
  const getY = createScale(
    [Math.max(0, lowest - padding), highest + padding],
    [HEIGHT - MARGINS.bottom, MARGINS.top],
  );
  const endReadings = [...new Set([readings[0], readings.at(-1)])];
  const times = readings.map(({ takenAt }) => Date.parse(takenAt));
  const getX = createScale([times[0], times.at(-1)], [left + MARGINS.right, right - MARGINS.right]);
  const points = readings.map((reading, index) => ({
    id: reading.id,
    x: getX(times[index]),
    y: getY(values[index]),
    rating: rateReading(reading, healthyRange),
  }));
  const axisValues = [maximum, minimum, highest, lowest].filter((value, index, candidates) =>
    candidates
      .slice(0, index)
      .every((other) => Math.abs(getY(other) - getY(value)) > LABEL_FONT_SIZE),
  );
  const pointFills = { healthy: colors.brand, occupied: colors.surface };
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: FONTS.extraBold,
    fontSize: LABEL_FONT_SIZE,
  };

  return (
    <Svg width={width} height={HEIGHT}>
      <Rect
        x={left}
        y={getY(maximum)}
        width={right - left}
        height={getY(minimum) - getY(maximum)}
        fill={colors.successForeground}
        fillOpacity={0.14}
      />
      {axisValues.map((value) => (
        <Line
          key={value}
          x1={left}
          x2={right}
          y1={getY(value)}
          y2={getY(value)}
          stroke={
            value === minimum || value === maximum ? colors.successForeground : colors.outline
          }
          strokeDasharray="4 4"
        />
      ))}
      {axisValues.map((value) => (
        <Text key={value} x={left - 6} y={getY(value) + 4} textAnchor="end" {...labelProps}>
          {formatNumber(value)}
        </Text>
      ))}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map(({ id, x, y, rating }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={5.5}
          fill={pointFills[rating] ?? colors.highlight}
          stroke={rating === 'occupied' ? colors.brand : colors.surface}
          strokeWidth={2}
        />
      ))}
      {endReadings.map(({ id, takenAt }, index) => (
        <Text
          key={id}
          x={getX(Date.parse(takenAt))}
          y={HEIGHT - 6}
          textAnchor={endReadings.length === 1 ? 'middle' : ['start', 'end'][index]}
          {...labelProps}
        >
          {formatDate(takenAt, 'short')}
        </Text>
      ))}
    </Svg>
  );
}

/** Plots `readings`, oldest first and each with a rated value, over the healthy range. */
export function ReadingChart({ label, ...plotProps }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot width={width} {...plotProps} />}
    </View>
  );
}
