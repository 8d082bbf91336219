import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { buildChatEntries } from '../../../components/chat/chatEntries';
import { MessageList } from '../../../components/chat/MessageList';
import { QueuedMessageSheet } from '../../../components/chat/QueuedMessageSheet';
import { CONTENT_STYLE } from '../../../components/common/Screen';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useIsVisible } from '../../../components/common/useIsVisible';
import { useIsOnline } from '../../../context/DataContext';
import { useFormatters } from '../../../context/LocaleContext';
import { useOverlays } from '../../../context/OverlayContext';
import { useSession } from '../../../context/SessionContext';
import { useShareDownloadMutation } from '../../../queries/files';
import { useLoadOlderMessagesMutation, useQueuedMessages } from '../../../queries/messages';
import { useMarkThreadReadMutation } from '../../../queries/threads';
import { getFilePath } from '../../../services/files';
import { getLastSequence } from '../../../services/messages';

function useReadMarker(threadId, sequence) {
  const { mutate: markThreadRead } = useMarkThreadReadMutation(threadId);
  const isVisible = useIsVisible();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (sequence && isVisible && isOnline) markThreadRead(sequence);
  }, [sequence, isVisible, isOnline, markThreadRead]);
}

/** `isLoaded` is false for an empty `history` that stands in for one that could not be fetched. */
export function Conversation({ threadId, thread, history, isLoaded }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { formatDateTime } = useFormatters();
  const { showPhotos, showError } = useOverlays();
  const isOnline = useIsOnline();
  const operations = useQueuedMessages(threadId);
  const [selectedOperationId, setSelectedOperationId] = useState(null);
  const selectedOperation = operations.find(({ id }) => id === selectedOperationId);
  const olderPage = useAction(useLoadOlderMessagesMutation(threadId).mutateAsync);
  const download = useShareDownloadMutation();
  const readSequence = thread?.readByOthersSequence ?? 0;
  const entries = useMemo(
    () => buildChatEntries({ history, operations, userId: user.id, readSequence, isOnline }),
    [history, operations, user.id, readSequence, isOnline],
  );
  useReadMarker(threadId, getLastSequence(history));

  function openEntry({ id, operation, file, sentAt }) {
    Keyboard.dismiss();
    if (operation) {
      setSelectedOperationId(operation.id);
    } else if (file?.isImage) {
      showPhotos([{ fileKey: file.fileKey, label: formatDateTime(sentAt) }]);
    } else if (file && !download.isPending) {
      download.mutate(
        { ...file, entryId: id, path: getFilePath(file.fileKey) },
        { onError: showError },
      );
    }
  }

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        <EmptyState
          icon={isLoaded ? 'chatbubbles' : 'cloud-offline'}
          title={t(isLoaded ? 'chat.noMessages' : 'common.errorTitles.offline')}
          message={t(isLoaded ? 'chat.firstMessageHint' : 'chat.offlineHint')}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <MessageList
        entries={entries}
        olderPage={isOnline && history.at(-1)?.sequence > 1 ? olderPage : null}
        downloadingEntryId={download.isPending && download.variables.entryId}
        onEntryPress={openEntry}
      />
      {selectedOperation && (
        <QueuedMessageSheet
          operation={selectedOperation}
          onClose={() => setSelectedOperationId(null)}
        />
      )}
    </>
  );
}
