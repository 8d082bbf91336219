import { useTranslation } from 'react-i18next';

import { CheckInRow } from './CheckInRow';
import { useFormatters } from '../../context/LocaleContext';
import { getEnumValues } from '../../services/apiRules';
import { getFirstName, joinParts } from '../../utils/formatters';
import { Avatar } from '../common/Avatar';
import { CardList } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PhotoGrid } from '../common/Photo';

const EVENT_ICONS = { start: 'play', pause: 'pause', resume: 'play', finish: 'flag' };

/** A visit's photos, grouped by phase and labelled with their time. It takes PhotoGrid's props. */
export function VisitPhotos({ photos, columnCount = 2, ...gridProps }) {
  const { t } = useTranslation();
  const { formatClockTime, formatDate } = useFormatters();
  const labelledPhotos = getEnumValues('PhotoPhase').flatMap((phase) =>
    photos
      .filter((photo) => photo.phase === phase)
      .map((photo) => ({
        ...photo,
        label: joinParts(t(`common.phases.${phase}`), formatClockTime(photo.takenAt)),
        detail: formatDate(photo.takenAt, 'medium'),
      })),
  );
  return <PhotoGrid photos={labelledPhotos} columnCount={columnCount} {...gridProps} />;
}

/** What the crew recorded on a VisitDetail: its photos, note, check-in and work events. */
export function VisitEvidence({ visit }) {
  const { t } = useTranslation();
  const { formatTime, formatDuration } = useFormatters();
  const crewName = visit.crewName ?? t('common.visit.crew');
  if (!visit.checkIn && visit.photos.length === 0) return null;
  return (
    <>
      {visit.photos.length > 0 && <VisitPhotos photos={visit.photos} />}
      <CardList>
        {visit.note !== '' && (
          <ListRow
            leading={<Avatar name={crewName} photoKey={visit.professional?.photoKey} />}
            title={t('common.visit.note', { name: getFirstName(crewName) })}
            subtitle={visit.note}
          />
        )}
        {visit.cancellationReason && (
          <ListRow
            icon="close-circle"
            tone="neutral"
            title={t('common.visit.abandoned')}
            subtitle={visit.cancellationReason}
          />
        )}
        {visit.checkIn && <CheckInRow checkIn={visit.checkIn} />}
        {visit.events.map((event) => (
          <ListRow
            key={event.id}
            icon={EVENT_ICONS[event.type]}
            title={t(`common.visit.events.${event.type}`)}
            subtitle={joinParts(
              formatTime(event.at),
              event.type === 'finish' &&
                t('common.visit.worked', { duration: formatDuration(visit.workedSeconds) }),
              event.flag && t(`common.visit.eventFlags.${event.flag}`),
            )}
          />
        ))}
        {visit.revisionReason && (
          <ListRow
            icon="refresh"
            tone="warning"
            title={t('common.visit.revision')}
            subtitle={visit.revisionReason}
          />
        )}
      </CardList>
    </>
  );
}
