import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { useFormatters } from '../../context/LocaleContext';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../styles/tokens';
import { calculateOffsetMeters, CHECK_IN_RADIUS_METERS } from '../../utils/geography';

const PLOT_RADIUS = 78;
const GRID_OFFSETS = Array.from({ length: 15 }, (_, index) => (index - 7) * 40);
const SCALE_BAR_LENGTH = PLOT_RADIUS;

/** The property, its check-in circle and the crew, to scale with north up, without map tiles. */
export function KeylessMap({ property, crew, style }) {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const { east, north } =
    crew && property ? calculateOffsetMeters(property, crew) : { east: 0, north: 0 };
  const unitsPerMeter = PLOT_RADIUS / Math.max(CHECK_IN_RADIUS_METERS, Math.hypot(east, north));
  const crewPoint = { cx: east * unitsPerMeter, cy: -north * unitsPerMeter };
  return (
    <View aria-hidden style={[{ backgroundColor: colors.neutralTint }, style]}>
      <Svg width="100%" height="100%" viewBox="-150 -100 300 200">
        {GRID_OFFSETS.map((offset) => (
          <Path
            key={offset}
            d={`M${offset} -300v600M-300 ${offset}h600`}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
        {property && (
          <G>
            <Circle
              r={CHECK_IN_RADIUS_METERS * unitsPerMeter}
              fill={colors.brand}
              fillOpacity={0.12}
              stroke={colors.brand}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
            {crew && (
              <Line
                x2={crewPoint.cx}
                y2={crewPoint.cy}
                stroke={colors.highlight}
                strokeWidth={2}
                strokeDasharray="2 4"
              />
            )}
            <Circle r={15} fill={colors.brand} stroke={colors.onBrand} strokeWidth={2.5} />
            <Path d="M0-8l8 7v8H-8v-8Z" fill={colors.onBrand} />
          </G>
        )}
        {crew && (
          <G>
            <Circle {...crewPoint} r={15} fill={colors.highlight} fillOpacity={0.25} />
            <Circle
              {...crewPoint}
              r={7}
              fill={colors.highlight}
              stroke={colors.onBrand}
              strokeWidth={2.5}
            />
          </G>
        )}
        <Path
          d={`M-140 84v5h${SCALE_BAR_LENGTH}v-5`}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          fill="none"
        />
        <Text
          x={-136}
          y={83}
          fill={colors.textSecondary}
          fontFamily={FONTS.extraBold}
          fontSize={11}
        >
          {formatDistance(SCALE_BAR_LENGTH / unitsPerMeter)}
        </Text>
      </Svg>
    </View>
  );
}
