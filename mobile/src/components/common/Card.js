import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Layout';
import { Touchable } from './Touchable';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';

/** `isFlush` removes the padding, for a picture that reaches the edges. */
export function Card({ onPress, isFlush, isSelected, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush && styles.flush, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of rows, with a divider between each two. */
export function CardList({ children }) {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function BrandGradient(props) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      {...props}
    />
  );
}

/** The violet card. Its text takes `color="onBrand"`. */
export function HeroCard({ style, ...props }) {
  return <BrandGradient style={[useStyles().hero, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
  selected: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  hero: { gap: SPACING.xs, padding: SPACING.screen, borderRadius: RADII.hero },
}));
