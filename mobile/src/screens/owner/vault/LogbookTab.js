import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColourChips } from './ColourChips';
import { DateRangeChip } from './DateRangeChip';
import { HistoryList } from './HistoryList';
import { buildLogbookHtml } from './logbookHtml';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { SearchInput } from '../../../components/forms/SearchInput';
import { useFormatters } from '../../../context/LocaleContext';
import { useSession } from '../../../context/SessionContext';
import { useShareLogbookMutation, useVaultOperations } from '../../../queries/vault';
import { CREATE_LOG_ENTRY } from '../../../services/vault';
import { EMPTY_FILTERS, filterLogEntries, hasActiveFilter } from '../../../utils/logbookFilters';

function PdfExportButton({ property, filters, disabled }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const formatters = useFormatters();
  const shareLogbook = useShareLogbookMutation(property.id, (content) =>
    buildLogbookHtml({ t, ...formatters }, { ...content, property, filters, ownerName: user.name }),
  );
  const fileName = `${t('vault.tabs.logbook')} ${property.name}.pdf`;
  return (
    <Button
      isCompact
      variant="tinted"
      icon="share-outline"
      label={t('vault.pdf.action')}
      disabled={disabled}
      {...useAction(() => shareLogbook.mutateAsync({ filters, fileName }))}
    />
  );
}

export function LogbookTab({ property, query, header, filters, onFiltersChange }) {
  const { t } = useTranslation();
  // The search input holds its own text, so clearing the filters replaces it.
  const [searchInputKey, setSearchInputKey] = useState(0);
  const operations = useVaultOperations(property.id).filter(
    ({ kind, body }) => kind === CREATE_LOG_ENTRY && filterLogEntries([body], filters).length > 0,
  );
  const isFiltered = hasActiveFilter(filters);
  const emptyKey = isFiltered ? 'vault.empty.matches' : 'vault.empty.logbook';
  const changeFilters = (changes) => onFiltersChange((current) => ({ ...current, ...changes }));

  function clearFilters() {
    onFiltersChange(EMPTY_FILTERS);
    setSearchInputKey(searchInputKey + 1);
  }

  return (
    <HistoryList
      query={query}
      items={query.data?.map((logEntry) => ({ id: logEntry.id, date: logEntry.date, logEntry }))}
      operations={operations}
      header={
        <>
          {header}
          <SearchInput
            key={searchInputKey}
            placeholder={t('vault.filters.search')}
            onSearch={(search) => changeFilters({ search })}
          />
          <ColourChips
            isScrollable
            value={filters.colour}
            onChange={(colour) => changeFilters({ colour })}
          />
          <Row wrap gap="sm" justify="space-between">
            <DateRangeChip range={filters} onChange={changeFilters} />
            <PdfExportButton property={property} filters={filters} disabled={!query.data?.length} />
          </Row>
          {query.isPartial && <Banner message={t('vault.filters.partial')} />}
        </>
      }
      emptyState={
        <EmptyState
          icon={isFiltered ? 'search' : 'book'}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
          actionLabel={t('vault.filters.clear')}
          onAction={isFiltered ? clearFilters : undefined}
        />
      }
    />
  );
}
