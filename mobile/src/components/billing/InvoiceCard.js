import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountCard } from './AmountCard';
import { useFormatters } from '../../context/LocaleContext';
import { PAYMENT_STATE_APPEARANCES } from '../../styles/billingAppearances';
import { joinParts } from '../../utils/formatters';
import { Badge } from '../common/Badge';

/** `invoice` is an InvoiceListItem. */
export function InvoiceCard({ invoice, showsBuyer }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const appearance = PAYMENT_STATE_APPEARANCES[invoice.paymentState];
  const date = invoice.debitDate && formatDate(invoice.debitDate, 'short');
  return (
    <AmountCard
      icon={invoice.totalCents < 0 ? 'arrow-undo' : 'receipt'}
      title={showsBuyer ? invoice.buyerName : invoice.propertyName}
      subtitle={joinParts(invoice.number, formatDate(invoice.issuedAt, 'medium'))}
      cents={invoice.totalCents}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    >
      <Badge {...appearance} label={t(`billing.states.${invoice.paymentState}`, { date })} />
    </AmountCard>
  );
}
