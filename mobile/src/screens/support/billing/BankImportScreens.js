import { useTranslation } from 'react-i18next';

import { AmountCard } from '../../../components/billing/AmountCard';
import { Badge } from '../../../components/common/Badge';
import { ErrorBanner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Layout';
import { CardRow } from '../../../components/common/ListRow';
import { ListScreen } from '../../../components/common/ListScreen';
import { Headline } from '../../../components/common/Section';
import { EmptyState } from '../../../components/common/States';
import { useAction } from '../../../components/common/useAction';
import { useDependencies } from '../../../context/DependenciesContext';
import { useFormatters } from '../../../context/LocaleContext';
import {
  useBankImportQuery,
  useBankImportsQuery,
  useImportBankFileMutation,
} from '../../../queries/sepa';
import { joinParts } from '../../../utils/formatters';

const COUNT_APPEARANCES = {
  settledCount: { icon: 'checkmark-circle', tone: 'success' },
  failedCount: { icon: 'alert-circle', tone: 'error' },
  unchangedCount: { icon: 'remove-circle', tone: 'neutral' },
  unmatchedCount: { icon: 'help-circle', tone: 'warning' },
};

function ImportCounts({ bankImport }) {
  const { t } = useTranslation();
  const names = Object.keys(COUNT_APPEARANCES).filter((name) => bankImport[name] > 0);
  return (
    <Row wrap gap="xs">
      {names.map((name) => (
        <Badge
          key={name}
          {...COUNT_APPEARANCES[name]}
          label={`${t(`billing.imports.${name}`)} · ${bankImport[name]}`}
        />
      ))}
    </Row>
  );
}

export function BankImportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { documents } = useDependencies();
  const importBankFile = useImportBankFileMutation();
  const openImport = ({ id }) => navigation.navigate('BankImport', { importId: id });
  const uploadAction = useAction(async () => {
    const file = await documents.pickDocument();
    if (file) importBankFile.mutate(file, { onSuccess: openImport });
  });
  return (
    <ListScreen
      title={t('billing.imports.title')}
      query={useBankImportsQuery()}
      renderItem={(bankImport) => (
        <CardRow
          icon="document-text"
          title={bankImport.fileName}
          subtitle={formatDateTime(bankImport.createdAt)}
          onPress={() => openImport(bankImport)}
        >
          <ImportCounts bankImport={bankImport} />
        </CardRow>
      )}
      emptyState={
        <EmptyState
          icon="cloud-upload"
          title={t('billing.imports.emptyTitle')}
          message={t('billing.imports.emptyMessage')}
        />
      }
      footer={
        <>
          <ErrorBanner error={importBankFile.error} />
          <Button
            icon="cloud-upload"
            label={t('billing.imports.upload')}
            isLoading={importBankFile.isPending}
            onPress={uploadAction.onPress}
          />
        </>
      }
    />
  );
}

function UnmatchedRowCard({ row }) {
  const { t, i18n } = useTranslation();
  const { formatCents, formatDate } = useFormatters();

  function formatAmount() {
    if (row.amountCents === null) return '';
    if (row.currency === 'EUR') return formatCents(row.amountCents);
    const options = { minimumFractionDigits: 2 };
    return `${(row.amountCents / 100).toLocaleString(i18n.language, options)} ${row.currency ?? ''}`;
  }

  return (
    <AmountCard
      icon="help-circle"
      tone="warning"
      title={row.bookedOn ? formatDate(row.bookedOn, 'medium') : t('billing.imports.statusRow')}
      subtitle={joinParts(row.remittance, row.reference, row.reasonCode)}
      amountText={formatAmount()}
    >
      <Badge tone="warning" label={t(`billing.imports.reasons.${row.reason}`)} />
    </AmountCard>
  );
}

export function BankImportScreen({ route }) {
  const { t } = useTranslation();
  const query = useBankImportQuery(route.params.importId);
  const bankImport = query.data;
  return (
    <ListScreen
      title={bankImport?.fileName ?? t('billing.imports.title')}
      query={query}
      items={bankImport?.unmatchedRows ?? []}
      listProps={{ keyExtractor: (_, index) => String(index) }}
      listHeader={
        bankImport && (
          <>
            {bankImport.unmatchedCount > 0 && (
              <Headline
                title={t('billing.imports.unmatchedTitle', { count: bankImport.unmatchedCount })}
                message={t('billing.imports.unmatchedMessage')}
              />
            )}
            <ImportCounts bankImport={bankImport} />
          </>
        )
      }
      renderItem={(row) => <UnmatchedRowCard row={row} />}
      emptyState={
        <EmptyState
          icon="checkmark-circle"
          title={t('billing.imports.matchedTitle')}
          message={t('billing.imports.matchedMessage')}
        />
      }
    />
  );
}
