import { useTranslation } from 'react-i18next';

import { AbandonButton } from './jobRun/AbandonButton';
import { hasNextSteps, NextSteps } from './jobRun/NextSteps';
import { StageCard } from './jobRun/StageCard';
import { WorkRecord } from './jobRun/WorkRecord';
import { GettingInCard } from '../../components/cards/GettingInCard';
import { PositionSharingBanner } from '../../components/cards/PositionSharing';
import { getVisitTitle } from '../../components/cards/VisitCard';
import { CrewReportCard } from '../../components/care/CrewReportCard';
import { ChatButton } from '../../components/chat/ChatButton';
import { AppText } from '../../components/common/AppText';
import { StatusChip } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { IconButton } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Layout';
import { ListRow } from '../../components/common/ListRow';
import { PhotoGrid } from '../../components/common/Photo';
import { Screen } from '../../components/common/Screen';
import { useAction } from '../../components/common/useAction';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/LocaleContext';
import { useJobQuery } from '../../queries/crewJobs';
import { CATEGORY_APPEARANCES } from '../../styles/appearances';

function CheckInFlagBanner({ checkIn }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const flagKey = `crew.flags.${checkIn.flag}`;
  return (
    <Banner tone="warning" icon="warning" message={t(`${flagKey}.title`)}>
      <AppText variant="caption" color="warningForeground">
        {t(`${flagKey}.message`, { distance: formatDistance(checkIn.distanceM ?? 0) })}
      </AppText>
    </Banner>
  );
}

function JobBrief({ visit }) {
  const { t } = useTranslation();
  const { system } = useDependencies();
  const { property, request } = visit;
  const opening = useAction(() => system.openInMaps(property));
  return (
    <Card>
      <ListRow
        icon="home"
        title={property.name}
        subtitle={property.address}
        trailing={
          <IconButton
            icon="navigate-outline"
            label={t('crew.openInMaps')}
            onPress={opening.onPress}
          />
        }
      />
      <Divider />
      <ListRow
        {...CATEGORY_APPEARANCES[visit.category]}
        title={t(`common.categories.${visit.category}`)}
        badge={request && <StatusChip kind="urgency" status={request.urgency} />}
      />
      <AppText>{getVisitTitle(t, visit)}</AppText>
      {request?.photoKeys.length > 0 && (
        <PhotoGrid photos={request.photoKeys.map((fileKey) => ({ fileKey }))} />
      )}
    </Card>
  );
}

export function JobRunScreen({ route }) {
  const { t } = useTranslation();
  const query = useJobQuery(route.params.visitId);
  const visit = query.data;
  const isOpen = visit && query.error?.status !== 404 && hasNextSteps(visit);
  return (
    <Screen
      title={visit?.property.name}
      headerAction={<ChatButton threadId={visit?.request?.threadId} />}
      query={query}
      footer={isOpen && <NextSteps visit={visit} />}
    >
      {() => (
        <>
          <StageCard visit={visit} />
          {isOpen && visit.checkIn?.verified === false && (
            <CheckInFlagBanner checkIn={visit.checkIn} />
          )}
          <PositionSharingBanner visit={visit} />
          {[visit.previousRevisionReason, visit.revisionReason].filter(Boolean).map((reason) => (
            <Banner key={reason} icon="refresh" message={t('crew.revisionReason', { reason })} />
          ))}
          {!visit.checkIn && <JobBrief visit={visit} />}
          <GettingInCard visit={visit} />
          <WorkRecord visit={visit} operationId={route.params.operationId} />
          <CrewReportCard visit={visit} />
          {visit.checkIn && <JobBrief visit={visit} />}
          {isOpen && <AbandonButton visit={visit} />}
        </>
      )}
    </Screen>
  );
}
