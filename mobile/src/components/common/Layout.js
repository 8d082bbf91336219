import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';

/** `gap` is a key of SPACING, or 'none'. `flex` makes it take the remaining space. */
export function Column({ gap = 'gap', align, flex, style, ...props }) {
  return (
    <View
      style={[{ gap: SPACING[gap], alignItems: align }, flex && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ align = 'center', justify, wrap, style, ...props }) {
  const rowStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column align={align} style={[rowStyle, style]} {...props} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.outline }} />;
}
