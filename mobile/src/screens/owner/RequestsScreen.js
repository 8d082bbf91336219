import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueuedRequestCard } from './QueuedRequestCard';
import { RequestCard } from '../../components/cards/RequestCard';
import { IconButton } from '../../components/common/Button';
import { SegmentedControl } from '../../components/common/Chips';
import { ListScreen } from '../../components/common/ListScreen';
import { EmptyState } from '../../components/common/States';
import { useOperations } from '../../queries/operations';
import { useRequestsQuery } from '../../queries/requests';
import { CREATE_REQUEST, REQUEST_FILTERS } from '../../services/requests';

export function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState('open');
  const query = useRequestsQuery(REQUEST_FILTERS[filterName]);
  const operations = useOperations({ kind: CREATE_REQUEST });
  const queuedRequests = filterName === 'open' ? [...operations].reverse() : [];
  const filterOptions = Object.keys(REQUEST_FILTERS).map((value) => ({
    value,
    label: t(`requests.filters.${value}`),
  }));
  const openWizard = () => navigation.navigate('NewRequest');

  function renderRow(row) {
    if (row.kind === CREATE_REQUEST) return <QueuedRequestCard operation={row} />;
    return (
      <RequestCard
        request={row}
        onPress={() => navigation.navigate('RequestDetail', { requestId: row.id })}
      />
    );
  }

  return (
    <ListScreen
      isTab
      title={t('common.tabs.Requests')}
      headerAction={<IconButton icon="add" label={t('newRequest.title')} onPress={openWizard} />}
      query={query}
      items={[...queuedRequests, ...(query.data ?? [])]}
      renderItem={renderRow}
      listHeader={
        <SegmentedControl options={filterOptions} value={filterName} onChange={setFilterName} />
      }
      emptyState={
        <EmptyState
          icon="construct"
          title={t(`requests.empty.${filterName}`)}
          message={t('requests.empty.message')}
          actionLabel={t('home.reportProblem')}
          actionIcon="camera"
          onAction={openWizard}
        />
      }
    />
  );
}
