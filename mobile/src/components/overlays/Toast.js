import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';
import { Banner } from '../common/Banner';
import { useErrorMessage } from '../common/useErrorMessage';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;

/** `toast` is `{message}` or `{error}`. */
export function Toast({ toast, setToast }) {
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const message = toast.error ? getErrorMessage(toast.error) : toast.message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = toast.error ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, message, setToast]);

  return (
    <Animated.View
      entering={FadeInUp}
      style={[useStyles().toast, { top: insets.top + SPACING.sm }]}
    >
      <Banner
        tone={toast.error ? 'error' : 'success'}
        icon={toast.error ? 'alert-circle' : 'checkmark-circle'}
        message={message}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    pointerEvents: 'none',
    borderRadius: RADII.control,
    boxShadow: `0 6px 24px -8px ${colors.scrim}`,
  },
}));
