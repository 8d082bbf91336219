import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Portal } from './Portal';
import { useAnnouncement } from './useAnnouncement';
import { ScrollToViewContext, useScrollToView } from './useScrollToView';
import { createThemedStyles } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../styles/tokens';

const ENTRY_DURATION_MS = 180;

function SheetContent({ children }) {
  const styles = useStyles();
  const { scrollRef, scrollToView } = useScrollToView();
  // The keyboard shortens the sheet, which can leave the focused input below its visible part.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}

/** A bottom sheet. Its content is drawn outside the screen, so pass it what it needs as props. */
export function Sheet({ isOpen = true, title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(isOpen && title);
  if (!isOpen) return null;
  return (
    <Portal onClose={onClose}>
      <Animated.View entering={FadeIn.duration(ENTRY_DURATION_MS)} style={styles.scrim}>
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the sheet has already reserved.
        keyboardVerticalOffset={-insets.bottom}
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
          <SheetContent>{children}</SheetContent>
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
