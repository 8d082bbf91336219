import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueCard } from './queue/QueueCard';
import { NotificationBell } from '../../components/chat/NotificationBell';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/Chips';
import { Row } from '../../components/common/Layout';
import { ListScreen } from '../../components/common/ListScreen';
import { EmptyState } from '../../components/common/States';
import { useCurrentTime } from '../../components/common/useCurrentTime';
import { useStaffQueueQuery } from '../../queries/staffQueue';
import { MINUTE_MS } from '../../utils/dates';

function GroupFilter({ queue, group, onChange }) {
  const { t } = useTranslation();
  const options = queue.counts
    .filter((entry) => entry.count > 0 || entry.group === group)
    .map((entry) => ({
      value: entry.group,
      label: `${t(`support.queue.groups.${entry.group}`)} ${entry.count}`,
    }));
  if (options.length === 0) return null;
  const allOption = { value: null, label: `${t('common.all')} ${queue.totalCount}` };
  return (
    <ChipGroup isScrollable options={[allOption, ...options]} value={group} onChange={onChange} />
  );
}

function MissingSettingsBanner({ names, onPress }) {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  const settings = names.map((name) => t(`operator.fields.${name}`)).join(', ');
  const message = t('support.queue.missingSettings', { settings });
  return <Banner tone="warning" icon="settings" message={message} onPress={onPress} />;
}

export function QueueScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const [group, setGroup] = useState(null);
  const query = useStaffQueueQuery(group);
  // The unfiltered queue keeps the counts on screen while another group loads.
  const unfilteredQuery = useStaffQueueQuery(null);
  const queue = query.data ?? unfilteredQuery.data;
  return (
    <ListScreen
      isTab
      title={t('common.tabs.Queue')}
      eyebrow={queue?.totalCount > 0 && t('support.queue.count', { count: queue.totalCount })}
      headerAction={
        <Row gap="sm">
          <IconButton
            icon="search"
            label={t('support.search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <NotificationBell />
        </Row>
      }
      query={query}
      items={query.data?.items ?? []}
      listHeader={
        queue && (
          <>
            <MissingSettingsBanner
              names={queue.missingSettings}
              onPress={() => navigation.navigate('Manage')}
            />
            <GroupFilter queue={queue} group={group} onChange={setGroup} />
          </>
        )
      }
      renderItem={(item) => <QueueCard item={item} now={now} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title={t('support.queue.empty.title')}
          message={t('support.queue.empty.message')}
          actionLabel={t(group ? 'common.seeAll' : 'support.queue.empty.action')}
          onAction={() => (group ? setGroup(null) : navigation.navigate('Schedule'))}
        />
      }
    />
  );
}
