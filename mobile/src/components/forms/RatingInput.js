import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZES } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      color={isFilled ? 'warningForeground' : 'textSecondary'}
      size={size}
    />
  );
}

export function RatingStars({ rating }) {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('professionals.stars', { count: rating })} gap="none">
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= rating} size={SIZES.smallIcon} />
      ))}
    </Row>
  );
}

/** `value` is 1 to 5, or null. Pressing the chosen star again clears it. */
export function RatingInput({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" gap="none" justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-label={t('professionals.stars', { count })}
          aria-checked={count === value}
          style={styles.star}
          onPress={() => onChange(count === value ? null : count)}
        >
          <Star isFilled={count <= value} size={34} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
});
