import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ReviewCard } from './Approval';
import { ProfessionalCard } from '../../../components/cards/ProfessionalCard';
import { TrackingCard } from '../../../components/cards/TrackingCard';
import { VisitEvidence } from '../../../components/cards/VisitEvidence';
import { VisitReportCard } from '../../../components/care/VisitReportCard';
import { StatusChip } from '../../../components/common/Badge';
import { CardRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';
import { joinParts } from '../../../utils/formatters';

function InvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <CardRow
      icon="receipt"
      title={t('requests.invoice', { number: invoice.number })}
      subtitle={joinParts(formatCents(invoice.totalCents), formatDate(invoice.issuedAt, 'short'))}
      badge={<StatusChip kind="invoice" status={invoice.status} />}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}

/** A visit as its owner follows it, from the map to the invoice. */
export function VisitProgress({ visit, review, onReviewChange }) {
  const navigation = useNavigation();
  const { professional } = visit;
  return (
    <>
      {visit.invoice && <InvoiceRow invoice={visit.invoice} />}
      <TrackingCard visit={visit} />
      <VisitEvidence visit={visit} />
      <VisitReportCard visit={visit} />
      {visit.allowedActions.includes('approve') && professional && (
        <ReviewCard name={professional.name} review={review} onChange={onReviewChange} />
      )}
      {professional && visit.status !== 'cancelled' && (
        <ProfessionalCard
          professional={professional}
          onPress={() =>
            navigation.navigate('ProfessionalDetail', { professionalId: professional.id })
          }
        />
      )}
    </>
  );
}
