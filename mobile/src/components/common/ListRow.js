import { StyleSheet, Switch, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useTheme } from '../../context/ThemeContext';
import { SIZES } from '../../styles/tokens';

const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** True on a narrow phone or with large text, where side-by-side content should stack. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

function RowContent({
  icon,
  tone,
  leading,
  title,
  titleLines,
  subtitle,
  badge,
  trailing,
  hasChevron,
  children,
}) {
  const isNarrow = useIsNarrow();
  return (
    <Row style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column flex gap="none" align="flex-start">
        <AppText variant="row" numberOfLines={titleLines}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
        {children}
        {isNarrow && badge}
      </Column>
      {!isNarrow && badge}
      {trailing}
      {hasChevron && !trailing && !badge && <Icon name="chevron-forward" color="textSecondary" />}
    </Row>
  );
}

/**
 * An `icon` tile (or `leading`), `title`, `subtitle` and `children`, then a `badge` or `trailing`
 * control. The badge moves below the text when space is short.
 */
export function ListRow({ onPress, ...props }) {
  const content = <RowContent hasChevron={Boolean(onPress)} {...props} />;
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** A ListRow as a card of its own. */
export function CardRow({ onPress, ...props }) {
  return (
    <Card onPress={onPress}>
      <RowContent hasChevron={Boolean(onPress)} {...props} />
    </Card>
  );
}

/** One option of several, as a card. */
export function OptionCard({ isSelected, onPress, ...props }) {
  const radio = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'brandForeground' : 'textSecondary'}
      size={26}
    />
  );
  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onPress}>
      <RowContent trailing={radio} {...props} />
    </Card>
  );
}

export function SwitchRow({ value, onChange, disabled, ...props }) {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      aria-label={props.title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ true: colors.brand, false: colors.textSecondary }}
      thumbColor={colors.onBrand}
      activeThumbColor={colors.onBrand}
    />
  );
  return <RowContent trailing={toggle} {...props} />;
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.touchTarget } });
