import { useTranslation } from 'react-i18next';

import { AmountRow } from './QuoteCard';
import { useFormatters } from '../../context/LocaleContext';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Divider, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';

const PLAN_APPEARANCES = {
  active: { icon: 'repeat', tone: 'success' },
  paused: { icon: 'pause', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};

export function PlanCard({ plan, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  return (
    <Card onPress={onPress}>
      <ListRow
        {...CATEGORY_APPEARANCES[plan.type]}
        title={t(`common.visitTitles.${plan.type}`)}
        subtitle={plan.propertyName}
        badge={
          <Badge label={t(`plans.statuses.${plan.status}`)} {...PLAN_APPEARANCES[plan.status]} />
        }
      >
        <AppText variant="caption">{t(`plans.frequencies.${plan.frequency}`)}</AppText>
      </ListRow>
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="caption">
          {plan.nextVisitAt
            ? t('plans.nextVisit', { date: formatDate(plan.nextVisitAt, 'weekdayShort') })
            : t('plans.noVisit')}
        </AppText>
        <AppText variant="label" color="brandForeground">
          {t('plans.pricePerVisit', { amount: formatPrice(plan.priceCents) })}
        </AppText>
      </Row>
    </Card>
  );
}

/** `offer` is a PlanOffer or a plan. */
export function PlanPriceCard({ offer }) {
  const { t } = useTranslation();
  return (
    <Card>
      {offer.lines.map((line) => (
        <AmountRow key={line.code} label={line.label} cents={line.totalCents} />
      ))}
      <Divider />
      <AmountRow
        isTotal
        label={t('plans.perVisit')}
        detail={t('plans.priceNotice')}
        cents={offer.priceCents}
      />
    </Card>
  );
}
