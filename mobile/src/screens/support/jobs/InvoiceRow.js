import { useNavigation } from '@react-navigation/native';

import { StatusChip } from '../../../components/common/Badge';
import { CardRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';
import { joinParts } from '../../../utils/formatters';

/** `invoice` is an InvoiceSummary or an InvoiceMatch. */
export function InvoiceRow({ invoice }) {
  const navigation = useNavigation();
  const { formatCents, formatDate } = useFormatters();
  return (
    <CardRow
      icon="receipt"
      title={joinParts(invoice.number, formatCents(invoice.totalCents))}
      subtitle={joinParts(invoice.propertyName, formatDate(invoice.issuedAt, 'medium'))}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    >
      <StatusChip kind="invoice" status={invoice.status} />
    </CardRow>
  );
}
