import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { ILLUSTRATION_COLORS } from '../../styles/illustrationColors';
import { Icon } from '../common/Icon';

const PETAL_ANGLES = [0, 72, 144, 216, 288];

function Blossom({ x, y, scale, fill, centreFill }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      {PETAL_ANGLES.map((angle) => (
        <Ellipse key={angle} cy={-9} rx={6.5} ry={8} fill={fill} transform={`rotate(${angle})`} />
      ))}
      <Circle r={4} fill={centreFill} />
    </G>
  );
}

/** An icon in a wreath of jacaranda blossoms, for empty and error states. */
export function BlossomBadge({ icon }) {
  const { colors, scheme } = useTheme();
  const paint = ILLUSTRATION_COLORS[scheme];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 220 170" style={StyleSheet.absoluteFill}>
        <Circle cx={110} cy={85} r={76} fill={colors.brandTint} />
        <Circle cx={110} cy={85} r={50} fill={colors.surface} />
        <Path d="M30 140q-20-10-18-30 20 6 18 30Zm14 8q-16 14-32 4 14-14 32-4Z" fill={paint.lawn} />
        <Path d="M186 44q18-2 24 14-18 4-24-14Z" fill={paint.lawn} />
        <Blossom x={46} y={130} scale={1.3} fill={paint.blossom} centreFill={paint.sun} />
        <Blossom x={72} y={153} scale={0.75} fill={paint.flowerLight} centreFill={paint.wall} />
        <Blossom x={172} y={36} scale={1.05} fill={paint.blossomDeep} centreFill={paint.sun} />
        <Blossom x={188} y={118} scale={0.6} fill={paint.blossomLight} centreFill={paint.wall} />
        <Circle cx={38} cy={40} r={9} fill={paint.sun} />
      </Svg>
      <Icon name={icon} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 220,
    height: 170,
  },
});
