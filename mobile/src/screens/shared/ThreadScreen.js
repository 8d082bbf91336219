import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Conversation } from './thread/Conversation';
import { ThreadSubject } from './thread/ThreadSubject';
import { Composer } from '../../components/chat/Composer';
import { getThreadTitle } from '../../components/chat/threadLabels';
import { AppText } from '../../components/common/AppText';
import { Button, IconButton } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { CONTENT_STYLE, ScreenFrame } from '../../components/common/Screen';
import { QueryView } from '../../components/common/States';
import { useAction } from '../../components/common/useAction';
import { useSession } from '../../context/SessionContext';
import { useMessagesQuery } from '../../queries/messages';
import { useSetThreadStatusMutation, useThreadQuery } from '../../queries/threads';
import { SPACING } from '../../styles/tokens';

function CloseButton({ threadId }) {
  const { t } = useTranslation();
  const statusChange = useSetThreadStatusMutation(threadId);
  const { onPress } = useAction(() => statusChange.mutateAsync('closed'), {
    confirmation: {
      title: t('chat.closeTitle'),
      message: t('chat.closeMessage'),
      confirmLabel: t('chat.close'),
    },
  });
  return <IconButton icon="archive-outline" label={t('chat.closeThis')} onPress={onPress} />;
}

function ReopenFooter({ threadId }) {
  const { t } = useTranslation();
  const statusChange = useSetThreadStatusMutation(threadId);
  const reopening = useAction(() => statusChange.mutateAsync('open'));
  return (
    <Column gap="sm" style={styles.footer}>
      <AppText variant="caption" align="center">
        {t('chat.closedNotice')}
      </AppText>
      <Button icon="lock-open" label={t('chat.reopen')} {...reopening} />
    </Column>
  );
}

/** `operationId` selects a refused message to edit, which shows the composer in a closed thread too. */
function ThreadContent({ threadId, operationId }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const threadQuery = useThreadQuery(threadId);
  const messagesQuery = useMessagesQuery(threadId);
  const isGone = [threadQuery, messagesQuery].some(({ error }) => error?.status === 404);
  const thread = isGone ? undefined : threadQuery.data;
  const isClosed = thread?.status === 'closed';
  // A message can be queued offline, also in a thread that this phone has never loaded.
  const history = messagesQuery.data ?? (messagesQuery.error?.isConnectionFailure ? [] : null);

  return (
    <ScreenFrame
      title={thread ? getThreadTitle(t, thread, user) : t('chat.title')}
      headerAction={thread?.status === 'open' && <CloseButton threadId={threadId} />}
      query={messagesQuery}
    >
      {thread && <ThreadSubject thread={thread} />}
      {history && !isGone ? (
        <Conversation
          threadId={threadId}
          thread={thread}
          history={history}
          isLoaded={Boolean(messagesQuery.data)}
        />
      ) : (
        <ScrollView contentContainerStyle={CONTENT_STYLE}>
          <QueryView query={threadQuery.error?.status === 404 ? threadQuery : messagesQuery} />
        </ScrollView>
      )}
      {isClosed && <ReopenFooter threadId={threadId} />}
      {!isGone && (!isClosed || operationId) && (
        <Composer threadId={threadId} operationId={operationId} />
      )}
    </ScreenFrame>
  );
}

export function ThreadScreen({ route }) {
  const { threadId, operationId } = route.params;
  const insets = useSafeAreaInsets();
  return (
    // The keyboard covers the bottom inset, which the frame has already reserved.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ThreadContent key={threadId} threadId={threadId} operationId={operationId} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
});
