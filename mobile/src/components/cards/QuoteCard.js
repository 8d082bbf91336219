import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Divider, Row } from '../common/Layout';

export function AmountRow({ label, detail, cents, isTotal }) {
  const { formatCents } = useFormatters();
  return (
    <Row align={isTotal ? 'center' : 'flex-start'}>
      <Column flex gap="none">
        <AppText variant="row">{label}</AppText>
        {Boolean(detail) && <AppText variant="caption">{detail}</AppText>}
      </Column>
      <AppText variant={isTotal ? 'title' : 'row'} role={undefined}>
        {formatCents(cents)}
      </AppText>
    </Row>
  );
}

export function QuoteCard({ quote }) {
  const { t } = useTranslation();
  const { formatCents } = useFormatters();
  return (
    <Card>
      {quote.lines.map((line) => (
        <AmountRow
          key={line.code}
          label={line.label}
          detail={line.qty > 1 && `${line.qty} × ${formatCents(line.unitCents)}`}
          cents={line.totalCents}
        />
      ))}
      <AmountRow label={t('common.callout')} cents={quote.calloutCents} />
      <Divider />
      <AmountRow
        isTotal
        label={t('common.total')}
        detail={t('common.includesVat', { amount: formatCents(quote.vatCents) })}
        cents={quote.totalCents}
      />
    </Card>
  );
}
