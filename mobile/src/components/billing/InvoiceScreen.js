import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TransactionCard } from './TransactionCard';
import { useFormatters } from '../../context/LocaleContext';
import { useShareDownloadMutation } from '../../queries/files';
import { getInvoiceDownload } from '../../services/invoices';
import { joinParts } from '../../utils/formatters';
import { AmountRow } from '../cards/QuoteCard';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Layout';
import { CardRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { Headline, Section } from '../common/Section';
import { useAction } from '../common/useAction';

/** The title and message for the invoice's `paymentState`. `audience` is 'owner' or 'support'. */
export function useInvoiceHeadline(invoice, audience) {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormatters();
  const values = {
    amount: formatCents(Math.abs(invoice.payableCents)),
    date: invoice.debitDate && formatDate(invoice.debitDate),
  };
  const key = `billing.headlines.${invoice.paymentState}`;
  return {
    title: t(`${key}.title`, values),
    message: t([`${key}.${audience}`, `${key}.message`], values),
  };
}

function InvoiceLines({ invoice }) {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormatters();
  const deductedCents = invoice.totalCents - invoice.payableCents;
  const vatTexts = invoice.vatSubtotals.map(({ vatRate, vatCents }) =>
    t('billing.includesVat', { amount: formatCents(vatCents), rate: vatRate }),
  );
  return (
    <Card>
      <AppText variant="caption">
        {joinParts(invoice.propertyName, formatDate(invoice.serviceDate, 'medium'))}
      </AppText>
      {invoice.lines.map((line, index) => (
        <AmountRow
          key={index}
          label={line.label}
          detail={line.qty > 1 && `${line.qty} × ${formatCents(line.unitCents)}`}
          cents={line.totalCents}
        />
      ))}
      <Divider />
      <AmountRow
        isTotal
        label={t('common.total')}
        detail={vatTexts.join('\n')}
        cents={invoice.totalCents}
      />
      {deductedCents > 0 && (
        <AmountRow label={t('billing.states.credited')} cents={-deductedCents} />
      )}
    </Card>
  );
}

function RelatedInvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  const navigation = useNavigation();
  const isCreditNote = invoice.totalCents < 0;
  return (
    <CardRow
      icon={isCreditNote ? 'arrow-undo' : 'receipt'}
      title={t(isCreditNote ? 'billing.creditNote' : 'billing.correctedInvoice')}
      subtitle={joinParts(invoice.number, formatCents(invoice.totalCents))}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}

function InvoiceContent({ invoice, audience, children }) {
  const { t } = useTranslation();
  const shareDownload = useShareDownloadMutation();
  const shareAction = useAction(() => shareDownload.mutateAsync(getInvoiceDownload(invoice)));
  const relatedInvoices = [invoice.correctedInvoice, ...invoice.creditNotes].filter(Boolean);
  return (
    <>
      <Headline {...useInvoiceHeadline(invoice, audience)} />
      {invoice.correctionReason && <Banner message={invoice.correctionReason} />}
      <InvoiceLines invoice={invoice} />
      <Button variant="tinted" icon="download" label={t('billing.sharePdf')} {...shareAction} />
      {relatedInvoices.map((related) => (
        <RelatedInvoiceRow key={related.id} invoice={related} />
      ))}
      {children}
      {invoice.transactions.length > 0 && (
        <Section title={t('billing.tabs.transactions')}>
          {invoice.transactions.map((transaction) => (
            <TransactionCard key={transaction.id} transaction={transaction} isInsideInvoice />
          ))}
        </Section>
      )}
    </>
  );
}

/** What owner and support both see of an invoice. `children(invoice)` adds the role's own parts. */
export function InvoiceScreen({ query, audience, footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen title={query.data?.number ?? t('billing.invoice')} query={query} footer={footer}>
      {(invoice) => (
        <InvoiceContent invoice={invoice} audience={audience}>
          {children(invoice)}
        </InvoiceContent>
      )}
    </Screen>
  );
}
