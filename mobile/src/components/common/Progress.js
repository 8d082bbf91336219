import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII } from '../../styles/tokens';

/** A `currentIndex` past the last label shows every step as complete. */
export function StepProgress({ labels, currentIndex }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const shownIndex = Math.min(currentIndex, labels.length - 1);
  const position = { number: shownIndex + 1, total: labels.length, label: labels[shownIndex] };
  return (
    <Row accessible aria-label={t('common.stepPosition', position)} gap="xs" align="flex-start">
      {labels.map((label, index) => (
        <Column key={label} flex gap="xs">
          <View
            style={[
              styles.track,
              index < currentIndex && styles.filled,
              index === currentIndex && styles.current,
            ]}
          />
          <AppText
            variant="micro"
            color={index === shownIndex ? 'textPrimary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, styles.filled, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  filled: { backgroundColor: colors.brand },
  current: { backgroundColor: colors.highlight },
}));
