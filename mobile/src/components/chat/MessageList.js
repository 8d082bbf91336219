import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageBubble } from './MessageBubble';
import { useFormatters } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { SPACING, TYPOGRAPHY } from '../../styles/tokens';
import { getBusinessDate } from '../../utils/dates';
import { Button } from '../common/Button';

function buildChatTheme(colors) {
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: colors.background, primary: colors.brand },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: {
        ...TYPOGRAPHY.label,
        color: colors.textSecondary,
        marginBottom: -SPACING.card,
      },
    },
  };
}

/** `entries` come from `buildChatEntries`. `olderPage` is a `useAction` result, while there is one. */
export function MessageList({ entries, olderPage, downloadingEntryId, onEntryPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user } = useSession();
  const { formatDate } = useFormatters();

  function formatDay(dayTime) {
    const [date, today] = [getBusinessDate(dayTime), getBusinessDate()];
    if (date === today) return t('common.today');
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'full' : 'medium');
  }

  return (
    <Chat
      user={user}
      messages={entries}
      theme={buildChatTheme(colors)}
      renderBubble={({ message, nextMessageInGroup }) => (
        <MessageBubble
          entry={message}
          isLastOfGroup={!nextMessageInGroup}
          isDownloading={message.id === downloadingEntryId}
          onPress={onEntryPress}
        />
      )}
      // A screen reader activates the view's own wrapper, not the bubble inside it.
      onMessagePress={onEntryPress}
      customDateHeaderText={formatDay}
      // The composer is a sibling of this list, so that typing does not render it.
      customBottomComponent={() => null}
      disableImageGallery
      usePreviewData={false}
      isLastPage={!olderPage}
      onEndReached={olderPage?.onPress}
      flatListProps={{
        style: styles.list,
        contentContainerStyle: styles.content,
        keyboardShouldPersistTaps: 'handled',
        ListFooterComponent: olderPage && (
          <Button variant="text" label={t('chat.showEarlier')} {...olderPage} />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, content: { flexGrow: 1 } });
