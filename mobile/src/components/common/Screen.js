import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from './ConnectionBanner';
import { StackHeader, TabHeader } from './ScreenHeader';
import { QueryView } from './States';
import { ScrollToViewContext, useScrollToView } from './useScrollToView';
import { useSession } from '../../context/SessionContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';

export const CONTENT_STYLE = {
  gap: SPACING.gap,
  paddingHorizontal: SPACING.screen,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
};

/** Spins only for a refetch that the user pulled for. */
export function useRefreshControl(query) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshQuery() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }
  return (
    query && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshQuery}
        tintColor={colors.brand}
        colors={[colors.brandForeground]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

/**
 * The safe area, header, connection banner and pinned `footer` around content that scrolls itself.
 * `isTab` gives the large header with an `eyebrow`; otherwise it has a back or close button.
 */
export function ScreenFrame({ isTab, query, footer, onFooterLayout, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const Header = isTab ? TabHeader : StackHeader;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
    >
      <Header {...headerProps} />
      {user && (
        <View style={styles.banner}>
          <ConnectionBanner query={query} />
        </View>
      )}
      <View style={styles.body}>{children}</View>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + SPACING.gap }]}
            onLayout={onFooterLayout}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/**
 * A scrolling screen that keeps the focused input above the keyboard. With `query`, `children` is a
 * function of its data, and the loading, error, offline and refresh states come for free.
 */
export function Screen({ children, ...frameProps }) {
  const { query, footer } = frameProps;
  const [footerHeight, setFooterHeight] = useState(0);
  const { scrollRef, scrollToView } = useScrollToView();
  return (
    <ScreenFrame
      {...frameProps}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight : 0) + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(query)}
        contentContainerStyle={CONTENT_STYLE}
      >
        <ScrollToViewContext value={scrollToView}>
          {query ? <QueryView query={query}>{children}</QueryView> : children}
        </ScrollToViewContext>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
  body: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
