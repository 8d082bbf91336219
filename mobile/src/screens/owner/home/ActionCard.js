import { useTranslation } from 'react-i18next';

import { getVisitTitle } from '../../../components/cards/VisitCard';
import { AppText } from '../../../components/common/AppText';
import { CardRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../context/LocaleContext';

const ICONS = { accept_quote: 'document-text', approve_work: 'images' };

export function ActionCard({ action, onPress }) {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormatters();
  const values = { amount: formatCents(action.totalCents ?? 0), date: formatDate(action.dueAt) };
  return (
    <CardRow
      icon={ICONS[action.kind]}
      tone="warning"
      title={t(`home.actions.${action.kind}.title`, values)}
      onPress={onPress}
    >
      <AppText variant="caption" numberOfLines={1}>
        {getVisitTitle(t, action)}
      </AppText>
      <AppText variant="caption">{t(`home.actions.${action.kind}.deadline`, values)}</AppText>
    </CardRow>
  );
}
