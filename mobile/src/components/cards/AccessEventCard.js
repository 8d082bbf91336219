import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/LocaleContext';
import { CardRow } from '../common/ListRow';

const EVENT_APPEARANCES = {
  notes_received: { icon: 'keypad', tone: 'brand' },
  keys_received: { icon: 'key', tone: 'success' },
  keys_signed_out: { icon: 'exit', tone: 'info' },
  keys_signed_in: { icon: 'enter', tone: 'success' },
  keys_returned: { icon: 'return-up-back', tone: 'neutral' },
};

export function AccessEventCard({ event }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <CardRow
      {...EVENT_APPEARANCES[event.type]}
      title={t(`keys.events.${event.type}`, { name: event.userName ?? t('keys.formerMember') })}
      subtitle={formatDateTime(event.at, 'medium')}
    />
  );
}
