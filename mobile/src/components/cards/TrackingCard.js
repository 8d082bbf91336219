import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/LocaleContext';
import { useTrackingQuery } from '../../queries/tracking';
import { TRACKED_VISIT_STATUSES } from '../../services/tracking';
import { SPACING } from '../../styles/tokens';
import { MINUTE_MS } from '../../utils/dates';
import { calculateDistanceMeters } from '../../utils/geography';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { useCurrentTime } from '../common/useCurrentTime';

const LIVE_AGE_MS = 2 * MINUTE_MS;

function PositionRow({ crewName, property, position }) {
  const { t } = useTranslation();
  const { formatAge, formatDistance } = useFormatters();
  const now = useCurrentTime(1000);
  const avatar = <Avatar name={crewName} />;
  if (!position) {
    return <ListRow leading={avatar} title={crewName} subtitle={t('chat.tracking.noPosition')} />;
  }
  const ageMs = Math.max(0, now - Date.parse(position.at));
  const age =
    ageMs < MINUTE_MS
      ? t('chat.tracking.secondsAgo', { seconds: Math.floor(ageMs / 1000) })
      : formatAge(position.at, now);
  const distance = property && formatDistance(calculateDistanceMeters(property, position));
  return (
    <ListRow
      leading={avatar}
      title={distance ? t('common.visit.distance', { distance }) : crewName}
      subtitle={t('chat.tracking.updated', { age })}
      badge={
        ageMs < LIVE_AGE_MS ? (
          <Badge tone="success" icon="radio" label={t('chat.tracking.live')} />
        ) : (
          <Badge tone="warning" icon="time" label={t('chat.tracking.notLive')} />
        )
      }
    />
  );
}

function LiveTrackingCard({ visit }) {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const position = useTrackingQuery(visit.id).data?.position ?? undefined;
  const property = visit.property.lat === null ? undefined : visit.property;
  return (
    <Card isFlush>
      {(property || position) && <MapView property={property} crew={position} style={styles.map} />}
      <View style={styles.details}>
        <PositionRow
          crewName={visit.crewName ?? t('common.visit.crew')}
          property={property}
          position={position}
        />
      </View>
    </Card>
  );
}

/** The property, its check-in circle and the crew, from "On my way" until Finish. */
export function TrackingCard({ visit }) {
  return TRACKED_VISIT_STATUSES.includes(visit.status) ? <LiveTrackingCard visit={visit} /> : null;
}

const styles = StyleSheet.create({ map: { height: 220 }, details: { padding: SPACING.card } });
