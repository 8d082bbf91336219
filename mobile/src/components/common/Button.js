import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { RADII, SIZES, SPACING } from '../../styles/tokens';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'brandForeground',
  tinted: 'brandForeground',
  text: 'brandForeground',
  destructive: 'errorForeground',
  inverse: 'brandDeep',
  inverseOutline: 'onBrand',
};

/** While `isLoading`, it shows progress and ignores presses. `isCompact` is for use in a row. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading,
  isCompact,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => isLoading || onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText variant={isCompact ? 'label' : 'row'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

/** `label` is read by screen readers. `hasDot` marks something new. */
export function IconButton({ icon, label, hasDot, color, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.photo,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.outline },
  tinted: { backgroundColor: colors.brandTint },
  text: { minHeight: SIZES.touchTarget },
  destructive: { backgroundColor: colors.errorTint },
  inverse: { backgroundColor: colors.onBrand },
  inverseOutline: { borderWidth: 1.5, borderColor: colors.onBrand },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.photo,
    backgroundColor: colors.brandTint,
  },
  dot: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.highlight,
  },
}));
