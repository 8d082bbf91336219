import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useTheme, useToneColors } from '../../context/ThemeContext';
import { RADII, SIZES } from '../../styles/tokens';

/** Decorative: the text or control beside it carries the meaning. */
export function Icon({ name, size = SIZES.icon, color = 'brandForeground' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({ icon, tone = 'brand', size = SIZES.touchTarget }) {
  const { tint } = useToneColors(tone);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} color={`${tone}Foreground`} size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.photo },
});
