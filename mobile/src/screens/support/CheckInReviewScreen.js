import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCheckInFlagTitle } from './jobs/useCheckInFlagTitle';
import { VisitCard } from '../../components/cards/VisitCard';
import { VisitPhotos } from '../../components/cards/VisitEvidence';
import { ChatButton } from '../../components/chat/ChatButton';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card, CardList } from '../../components/common/Card';
import { ListRow, SwitchRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { EmptyState } from '../../components/common/States';
import { useAction } from '../../components/common/useAction';
import { useDependencies } from '../../context/DependenciesContext';
import { useFormatters } from '../../context/LocaleContext';
import { useReviewCheckInMutation } from '../../queries/staffQueue';
import { useVisitQuery } from '../../queries/visits';

function CheckInFacts({ visit, adoptsPosition, onAdoptionChange }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormatters();
  const { MapView, system } = useDependencies();
  const { checkIn, property } = visit;
  const isLocated = property.lat !== null;
  return (
    <>
      {!isLocated && (
        <Card>
          <SwitchRow
            title={t('support.checkIn.adopt')}
            subtitle={t('support.checkIn.adoptHint')}
            value={adoptsPosition}
            onChange={onAdoptionChange}
          />
        </Card>
      )}
      <Card isFlush>
        <MapView property={isLocated ? property : undefined} crew={checkIn} style={styles.map} />
      </Card>
      <CardList>
        <ListRow
          leading={<Avatar name={visit.crewName ?? t('common.visit.crew')} />}
          title={formatDateTime(checkIn.at)}
          subtitle={
            checkIn.distanceM !== null &&
            t('common.visit.distance', { distance: formatDistance(checkIn.distanceM) })
          }
        >
          {checkIn.accuracyM !== null && (
            <AppText variant="caption">
              {t('support.checkIn.accuracy', { distance: formatDistance(checkIn.accuracyM) })}
            </AppText>
          )}
        </ListRow>
        <ListRow
          icon="map"
          title={t('support.checkIn.openMap')}
          subtitle={t('support.checkIn.compare', { address: property.address })}
          onPress={() => system.openInMaps(checkIn)}
        />
      </CardList>
    </>
  );
}

export function CheckInReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const getFlagTitle = useCheckInFlagTitle();
  const { visitId } = route.params;
  const query = useVisitQuery(visitId);
  const checkIn = query.data?.checkIn;
  const isPending = query.data?.allowedActions.includes('review_check_in');
  // A mocked or imprecise position is adopted only by an explicit choice.
  const [adoptionChoice, setAdoptionChoice] = useState(null);
  const adoptsPosition = adoptionChoice ?? checkIn?.flag === 'property_not_located';
  const { mutateAsync } = useReviewCheckInMutation(checkIn?.id);

  async function submitReview(verified) {
    await mutateAsync({ verified, adoptPosition: verified && adoptsPosition });
    navigation.goBack();
  }

  const verify = useAction(() => submitReview(true), {
    successMessage: t('common.visit.verified'),
  });
  const reject = useAction(() => submitReview(false), {
    confirmation: {
      title: t('support.checkIn.rejectTitle'),
      message: t('support.checkIn.rejectMessage'),
      confirmLabel: t('support.checkIn.rejectConfirm'),
      isDestructive: true,
    },
    hasHaptic: true,
  });
  return (
    <Screen
      title={t('support.checkIn.title')}
      headerAction={<ChatButton threadId={query.data?.request?.threadId} />}
      query={query}
      footer={
        isPending && (
          <>
            <Button icon="shield-checkmark" label={t('support.checkIn.verify')} {...verify} />
            <Button variant="text" label={t('support.checkIn.reject')} {...reject} />
          </>
        )
      }
    >
      {(visit) =>
        isPending ? (
          <>
            <Headline
              title={getFlagTitle(checkIn.flag, checkIn.distanceM)}
              message={t(`support.checkIn.messages.${checkIn.flag}`)}
            />
            <CheckInFacts
              visit={visit}
              adoptsPosition={adoptsPosition}
              onAdoptionChange={setAdoptionChoice}
            />
            <VisitPhotos photos={visit.photos} columnCount={3} />
            <VisitCard
              visit={visit}
              onPress={() => navigation.navigate('StaffVisit', { visitId })}
            />
          </>
        ) : (
          <EmptyState
            icon="shield-checkmark"
            title={t('support.checkIn.settled.title')}
            message={t('support.checkIn.settled.message')}
            actionLabel={t('common.done')}
            onAction={navigation.goBack}
          />
        )
      }
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
