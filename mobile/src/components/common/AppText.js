import { Text } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { TYPOGRAPHY } from '../../styles/tokens';

const HEADING_VARIANTS = ['title', 'section'];

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the palette. */
export function AppText({ variant = 'body', color, align, style, ...props }) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' ? 'textSecondary' : 'textPrimary';
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color ?? defaultColor], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
