import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { ILLUSTRATION_COLORS } from '../../styles/illustrationColors';

// Each is x, y, radius and colour.
const TREE_CROWN = [
  [34, 118, 22, 'blossomDeep'],
  [88, 116, 21, 'blossomDeep'],
  [46, 92, 23, 'blossomLight'],
  [76, 90, 22, 'blossom'],
  [22, 102, 15, 'blossom'],
  [58, 116, 24, 'blossom'],
  [96, 98, 13, 'blossomLight'],
  [66, 104, 14, 'blossomLight'],
];
const BOUGAINVILLEA = [
  [292, 150, 11, 'flowerLight'],
  [286, 166, 13, 'flower'],
  [305, 170, 10, 'flowerLight'],
];

function Foliage({ circles, paint }) {
  return circles.map(([cx, cy, r, colorName]) => (
    <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={r} fill={paint[colorName]} />
  ));
}

function Arch({ x, y, width, height, fill }) {
  const radius = width / 2;
  return (
    <Path
      d={`M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`}
      fill={fill}
    />
  );
}

function Villa({ paint }) {
  return (
    <G>
      <Rect x={172} y={122} width={110} height={56} fill={paint.wall} />
      <Path d="M168 123l6-18h102l14 18Z" fill={paint.roof} />
      <Rect x={120} y={92} width={56} height={86} fill={paint.wallShade} />
      <Path d="M111 93l37-25 37 25Z" fill={paint.roof} />
      <Arch x={139} y={102} width={18} height={24} fill={paint.opening} />
      <Arch x={136} y={140} width={24} height={38} fill={paint.door} />
      {[186, 217, 248].map((x) => (
        <Arch key={x} x={x} y={136} width={22} height={42} fill={paint.opening} />
      ))}
    </G>
  );
}

function ApartmentBlock({ paint }) {
  return (
    <G>
      <Rect x={222} y={104} width={58} height={74} fill={paint.wallShade} />
      <Rect x={218} y={98} width={66} height={8} rx={3} fill={paint.roof} />
      <Rect x={126} y={76} width={98} height={102} fill={paint.wall} />
      <Rect x={120} y={69} width={110} height={9} rx={3} fill={paint.roof} />
      {[86, 118].map((y) => (
        <G key={y}>
          {[138, 166, 194].map((x) => (
            <Arch key={x} x={x} y={y} width={18} height={22} fill={paint.opening} />
          ))}
          <Rect x={132} y={y + 17} width={86} height={6} rx={3} fill={paint.blossomLight} />
        </G>
      ))}
      <Arch x={163} y={150} width={24} height={28} fill={paint.door} />
      {[116, 146].map((y) => (
        <Arch key={y} x={242} y={y} width={18} height={22} fill={paint.opening} />
      ))}
    </G>
  );
}

function Townhouses({ paint }) {
  return [122, 175, 228].map((x, index) => {
    const top = index === 1 ? 88 : 102;
    return (
      <G key={x}>
        <Rect
          x={x}
          y={top}
          width={53}
          height={178 - top}
          fill={index === 1 ? paint.wall : paint.wallShade}
        />
        <Path d={`M${x - 4} ${top + 1}l30.5-18 30.5 18Z`} fill={paint.roof} />
        <Arch x={x + 18} y={top + 10} width={17} height={20} fill={paint.opening} />
        <Arch x={x + 16} y={146} width={21} height={32} fill={paint.door} />
      </G>
    );
  });
}

const BUILDINGS = { apartment: ApartmentBlock, penthouse: ApartmentBlock, townhouse: Townhouses };

/** A home by the sea, cropped to fill `style`. The building follows `propertyType`. */
export function HouseScene({ propertyType, style }) {
  const paint = ILLUSTRATION_COLORS[useTheme().scheme];
  const skyId = useId();
  const Building = BUILDINGS[propertyType] ?? Villa;
  return (
    <View aria-hidden style={[{ overflow: 'hidden' }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 240" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={paint.skyTop} />
            <Stop offset={1} stopColor={paint.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={360} height={150} fill={`url(#${skyId})`} />
        <Circle cx={314} cy={92} r={24} fill={paint.sun} />
        <Path d="M0 140V96l44-34 50 30 34-16 92 64Z" fill={paint.mountain} />
        <Rect y={136} width={360} height={50} fill={paint.sea} />
        <Path d="M304 145h26m-6 9h24" stroke={paint.wall} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M0 134q120 2 210 22t150 12v72H0Z" fill={paint.lawn} />
        <Path d="M0 204q90-16 170 14t190-2v24H0Z" fill={paint.lawnShade} />
        <Path
          d="M60 186q-3-30-2-62m1 26l-18-22m18 14l20-18"
          stroke={paint.trunk}
          strokeWidth={6}
          strokeLinecap="round"
          fill="none"
        />
        <Foliage circles={TREE_CROWN} paint={paint} />
        <Building paint={paint} />
        <Rect x={104} y={177} width={194} height={46} rx={12} fill={paint.terrace} />
        <Rect x={130} y={188} width={142} height={25} rx={12.5} fill={paint.pool} />
        <Path d="M150 197h30m28 8h40" stroke={paint.wall} strokeWidth={2.5} strokeLinecap="round" />
        <Foliage circles={BOUGAINVILLEA} paint={paint} />
      </Svg>
    </View>
  );
}
