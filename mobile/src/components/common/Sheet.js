import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Portal } from './Portal';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';

const ENTRY_DURATION_MS = 180;

/** A bottom sheet. Its content is drawn outside the screen, so pass it what it needs as props. */
export function Sheet({ isOpen = true, title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Portal onClose={onClose}>
      <Animated.View entering={FadeIn.duration(ENTRY_DURATION_MS)} style={styles.scrim}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View
          entering={FadeInDown.duration(ENTRY_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <Row justify="space-between" style={styles.header}>
            <AppText variant="section">{title}</AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.background,
  },
  header: { padding: SPACING.screen, paddingBottom: SPACING.sm },
  content: { gap: SPACING.gap, padding: SPACING.screen, paddingTop: SPACING.xs },
}));
