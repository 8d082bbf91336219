import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { Row } from '../../../components/common/Layout';
import { OptionCard } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';

const REASON_APPEARANCES = {
  preferred: { icon: 'heart', tone: 'brand' },
  usual_crew: { icon: 'repeat', tone: 'brand' },
  category: { icon: 'checkmark', tone: 'success' },
  other: { tone: 'neutral' },
};

export function DayOffBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="bed" label={t('support.schedule.dayOff')} />;
}

/** A CrewSuggestion: why it is suggested, and what stands in its way. */
export function CrewOption({ suggestion, category, ...optionProps }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { professional, reason, isDayOff, visitCount, overlappingVisits } = suggestion;
  const reasonLabel =
    reason === 'category'
      ? t(`common.categories.${category}`)
      : t(`support.assignment.reasons.${reason}`);
  return (
    <OptionCard
      leading={<Avatar name={professional.name} photoKey={professional.photoKey} />}
      title={professional.name}
      subtitle={
        visitCount > 0
          ? t('support.assignment.otherVisits', { count: visitCount })
          : t('support.assignment.noOtherVisits')
      }
      {...optionProps}
    >
      <Row wrap gap="xs">
        <Badge label={reasonLabel} {...REASON_APPEARANCES[reason]} />
        {isDayOff && <DayOffBadge />}
        {overlappingVisits.map((visit) => (
          <Badge
            key={visit.id}
            tone="warning"
            icon="warning"
            label={t('support.assignment.overlap', {
              time: formatClockTime(visit.scheduledAt),
              name: visit.property.name,
            })}
          />
        ))}
      </Row>
    </OptionCard>
  );
}
