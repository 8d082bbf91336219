import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { useErrorMessage } from './useErrorMessage';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { BlossomBadge } from '../illustrations/BlossomBadge';

const PULSE_DURATION_MS = 800;

/** An illustrated message with a next step. `illustration` replaces the drawing around `icon`. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
}) {
  return (
    <Column style={useStyles().state}>
      {illustration ?? <BlossomBadge icon={icon} />}
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          style={{ marginTop: SPACING.sm }}
          onPress={onAction}
        />
      )}
    </Column>
  );
}

const ERROR_ICONS = { offline: 'cloud-offline', timeout: 'hourglass', not_found: 'search' };

function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const kind = error.code in ERROR_ICONS ? error.code : 'other';
  return (
    <EmptyState
      icon={ERROR_ICONS[kind] ?? 'alert'}
      title={t(`common.errorTitles.${kind}`)}
      message={kind === 'offline' ? t('common.notCached') : getErrorMessage(error)}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}

/** Reanimated holds the pulse still when the system asks for reduced motion. */
function Skeleton({ rowCount = 4 }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.block, styles.tile]} />
            <Column flex gap="sm">
              <View style={[styles.block, { width: '75%' }]} />
              <View style={[styles.block, { width: '45%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

/** Renders `children(data)` once there is data, even stale; until then a skeleton or the error. */
export function QueryView({ query, children }) {
  if (query.data !== undefined && query.error?.status !== 404) return children(query.data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <Skeleton />;
}

const useStyles = createThemedStyles((colors) => ({
  state: { paddingVertical: SPACING.lg },
  skeleton: { gap: SPACING.gap },
  block: { height: 14, borderRadius: RADII.photo, backgroundColor: colors.brandTint },
  tile: { width: SIZES.touchTarget, height: SIZES.touchTarget },
}));
