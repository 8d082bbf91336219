import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';
import { useErrorMessage } from './useErrorMessage';
import { useToneColors } from '../../context/ThemeContext';
import { RADII, SIZES, SPACING } from '../../styles/tokens';

/** `children` go below the message, typically compact buttons. */
export function Banner({
  message,
  icon = 'information-circle',
  tone = 'brand',
  onPress,
  children,
}) {
  const { tint } = useToneColors(tone);
  const color = `${tone}Foreground`;
  const content = (
    <Column style={[styles.banner, { backgroundColor: tint }]}>
      <Row>
        <Icon name={icon} color={color} />
        <AppText
          variant="label"
          color={color}
          style={styles.message}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
        {onPress && <Icon name="chevron-forward" color={color} size={SIZES.smallIcon} />}
      </Row>
      {children}
    </Column>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

/** Shows an ApiError in the user's words, or nothing when `error` is null. */
export function ErrorBanner({ error }) {
  const getErrorMessage = useErrorMessage();
  useAnnouncement(error && getErrorMessage(error));
  return error ? (
    <Banner tone="error" icon="alert-circle" message={getErrorMessage(error)} />
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    padding: SPACING.gap,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});
