import { useTranslation } from 'react-i18next';

import { DetailList } from '../../../components/billing/DetailList';
import { InvoiceScreen } from '../../../components/billing/InvoiceScreen';
import { Button } from '../../../components/common/Button';
import { CardRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useFormatters } from '../../../context/LocaleContext';
import { useInvoiceQuery } from '../../../queries/invoices';

function TransferSection({ details }) {
  const { t } = useTranslation();
  return (
    <Section title={t('billing.transfer.title')}>
      <DetailList
        details={[
          [t('billing.transfer.beneficiary'), details.beneficiary],
          [t('billing.iban'), details.iban.match(/.{1,4}/g).join(' ')],
          [t('billing.bic'), details.bic],
          [t('billing.transfer.reference'), details.reference],
        ]}
      />
    </Section>
  );
}

export function OwnerInvoiceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const { invoiceId } = route.params;
  const query = useInvoiceQuery(invoiceId);
  const footer = query.data?.allowedActions.includes('pay') && (
    <Button
      label={t(query.data.status === 'failed' ? 'billing.pay.retry' : 'billing.pay.start', {
        amount: formatCents(query.data.payableCents),
      })}
      onPress={() => navigation.navigate('PayInvoice', { invoiceId })}
    />
  );
  return (
    <InvoiceScreen query={query} audience="owner" footer={footer}>
      {({ transferDetails, visitId }) => (
        <>
          {visitId && (
            <CardRow
              icon="images"
              title={t('billing.openVisit')}
              onPress={() => navigation.navigate('VisitDetail', { visitId })}
            />
          )}
          {transferDetails && <TransferSection details={transferDetails} />}
        </>
      )}
    </InvoiceScreen>
  );
}
