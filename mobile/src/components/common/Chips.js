import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SIZES, SPACING } from '../../styles/tokens';

export function Chip({ label, icon, iconColor, isSelected, role = 'radio', onPress }) {
  const styles = useStyles();
  const color = isSelected ? 'onBrand' : 'textPrimary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      style={[styles.chip, isSelected && styles.selectedChip]}
      onPress={onPress}
    >
      {icon && (
        <Icon
          name={icon}
          color={isSelected ? color : (iconColor ?? color)}
          size={SIZES.smallIcon}
        />
      )}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

function toggleValue(values, value) {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/**
 * `options` are `{value, label, icon?, iconColor?}`. An array as `value` allows several choices.
 * The chips wrap, or with `isScrollable` form one row that reaches the screen's edges.
 */
export function ChipGroup({ options, value, onChange, isScrollable }) {
  const styles = useStyles();
  const isMultiple = Array.isArray(value);
  const chips = options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={String(optionValue)}
      {...option}
      role={isMultiple ? 'checkbox' : 'radio'}
      isSelected={isMultiple ? value.includes(optionValue) : value === optionValue}
      onPress={() => onChange(isMultiple ? toggleValue(value, optionValue) : optionValue)}
    />
  ));
  return isScrollable ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  ) : (
    <Row wrap gap="sm">
      {chips}
    </Row>
  );
}

/** `options` are `{value, label}`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <Row wrap gap="none" role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selectedSegment]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="label" color={isSelected ? 'brandForeground' : 'textSecondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  track: { padding: SPACING.xs, borderRadius: RADII.control, backgroundColor: colors.brandTint },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.photo,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 2px 6px ${colors.shadow}` },
}));
