import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadCard } from '../../components/chat/ThreadCard';
import { IconButton } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/Chips';
import { ListScreen } from '../../components/common/ListScreen';
import { EmptyState } from '../../components/common/States';
import { useSession } from '../../context/SessionContext';
import { useUnreadCounts } from '../../queries/notifications';
import { useThreadsQuery } from '../../queries/threads';

const FILTERS = ['all', 'open', 'closed'];

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { threadCount } = useUnreadCounts();
  const [filter, setFilter] = useState('all');
  const query = useThreadsQuery(filter === 'all' ? {} : { status: filter });
  const isSupport = user.role === 'support';
  const startThread = isSupport ? undefined : () => navigation.navigate('NewThread');

  return (
    <ListScreen
      isTab
      title={t('common.tabs.Chats')}
      eyebrow={threadCount ? t('chat.unreadThreads', { count: threadCount }) : t('chat.allRead')}
      headerAction={
        startThread && (
          <IconButton icon="create-outline" label={t('chat.newThread')} onPress={startThread} />
        )
      }
      query={query}
      listHeader={
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`chat.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      renderItem={(thread) => (
        <ThreadCard
          thread={thread}
          onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="chatbubbles"
          title={t(`chat.emptyTitles.${filter}`)}
          message={t(isSupport ? 'chat.emptyForSupport' : 'chat.emptyMessage')}
          actionLabel={t('chat.newThread')}
          actionIcon="chatbubble"
          onAction={startThread}
        />
      }
    />
  );
}
