import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DocumentSheet } from './DocumentSheet';
import { LogEntrySheet } from './LogEntrySheet';
import { DocumentCard, LogEntryCard, OperationCard } from './TimelineCards';
import { PagedList } from '../../../components/common/ListScreen';
import { Section } from '../../../components/common/Section';
import { useFormatters } from '../../../context/LocaleContext';

function getMonth(item) {
  return item?.date.slice(0, 'YYYY-MM'.length);
}

/**
 * Timeline items, grouped by month, below the queued `operations`. Each item has an `id`, a `date`
 * and either a `document` or a `logEntry`, which opens in a sheet.
 */
export function HistoryList({ query, items, operations, header, emptyState }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [selectedId, setSelectedId] = useState(null);
  const selectedItem = items?.find(({ id }) => id === selectedId);
  // A change can take the open item out of the filtered list. It must not reopen on its return.
  if (selectedId && !selectedItem) setSelectedId(null);

  const sheetProps = {
    onClose: () => setSelectedId(null),
    onNavigate(routeName, params) {
      setSelectedId(null);
      navigation.navigate(routeName, params);
    },
  };

  function renderItem(item, index) {
    const selectItem = () => setSelectedId(item.id);
    const card = item.document ? (
      <DocumentCard document={item.document} onPress={selectItem} />
    ) : (
      <LogEntryCard entry={item.logEntry} onPress={selectItem} />
    );
    const startsMonth = getMonth(item) !== getMonth(items[index - 1]);
    return startsMonth ? <Section title={formatDate(item.date, 'month')}>{card}</Section> : card;
  }

  return (
    <>
      <PagedList
        query={query}
        items={items}
        listHeader={
          <>
            {header}
            {operations.map((operation) => (
              <OperationCard key={operation.id} operation={operation} />
            ))}
          </>
        }
        renderItem={renderItem}
        emptyState={operations.length === 0 ? emptyState : null}
      />
      {selectedItem?.document && <DocumentSheet document={selectedItem.document} {...sheetProps} />}
      {selectedItem?.logEntry && <LogEntrySheet entry={selectedItem.logEntry} {...sheetProps} />}
    </>
  );
}
