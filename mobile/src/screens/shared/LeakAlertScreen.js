import { useTranslation } from 'react-i18next';

import { OccupancyCard } from '../../components/care/OccupancyCard';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { PhotoGrid } from '../../components/common/Photo';
import { Screen } from '../../components/common/Screen';
import { Headline } from '../../components/common/Section';
import { useAction } from '../../components/common/useAction';
import { useFormatters } from '../../context/LocaleContext';
import { useSession } from '../../context/SessionContext';
import {
  useDismissLeakAlertMutation,
  useLeakAlertQuery,
  useLeakRequestMutation,
} from '../../queries/homeCare';
import { joinParts } from '../../utils/formatters';

function AlertActions({ alert, isOwner, navigation }) {
  const { t } = useTranslation();
  const requestMutation = useLeakRequestMutation(alert.id);
  const dismissal = useAction(useDismissLeakAlertMutation(alert.id).mutateAsync, {
    hasHaptic: true,
    confirmation: isOwner && {
      title: t('care.leak.dismissTitle'),
      message: t('care.leak.dismissMessage'),
      confirmLabel: t('care.leak.dismissConfirm'),
    },
  });
  const openRequest = (requestId) =>
    navigation.replace(isOwner ? 'RequestDetail' : 'StaffRequest', { requestId });
  const requesting = useAction(async () => openRequest((await requestMutation.mutateAsync()).id), {
    hasHaptic: true,
  });
  if (alert.requestId)
    return <Button label={t('care.openRequest')} onPress={() => openRequest(alert.requestId)} />;
  if (!isOwner)
    return <Button icon="checkmark" label={t('care.leak.acknowledge')} {...dismissal} />;
  return (
    <>
      <Button icon="water" label={t('care.leak.requestPlumber')} {...requesting} />
      <Button variant="text" label={t('care.leak.dismiss')} {...dismissal} />
    </>
  );
}

function AlertDetails({ alert, isOwner, isOpen, navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { property, usedLitres, allowedLitres, previousTakenAt } = alert;
  const propertyId = property.id;
  const usageText =
    previousTakenAt &&
    t('care.leak.usage', {
      usedLitres,
      allowedLitres,
      startDate: formatDate(previousTakenAt),
      endDate: formatDate(alert.takenAt),
    });
  return (
    <>
      <Headline title={t('care.leak.headline', { name: property.name })} message={usageText} />
      {!isOpen && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={t(alert.resolvedAt ? 'care.leak.resolved' : 'care.leak.acknowledged')}
        />
      )}
      {alert.photoKey && (
        <PhotoGrid
          columnCount={1}
          aspectRatio={16 / 10}
          photos={[{ fileKey: alert.photoKey, label: formatDate(alert.takenAt, 'medium') }]}
        />
      )}
      <CardList>
        <ListRow
          icon="stats-chart"
          tone="info"
          title={t('care.readings.title')}
          subtitle={t('care.leak.emptyDays', { count: alert.emptyDayCount })}
          onPress={() => navigation.navigate('Readings', { propertyId })}
        />
        {isOwner ? (
          <ListRow
            icon="people"
            title={t('care.leak.explain')}
            subtitle={t('care.leak.explainHint')}
            onPress={() => navigation.navigate('HomeCare', { propertyId })}
          />
        ) : (
          <ListRow
            icon="person"
            title={alert.ownerName}
            subtitle={joinParts(alert.ownerPhone, property.address)}
            onPress={() => navigation.navigate('OwnerOverview', { ownerId: alert.ownerId })}
          />
        )}
      </CardList>
      {!isOwner && <OccupancyCard propertyId={propertyId} />}
    </>
  );
}

export function LeakAlertScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOwner = useSession().user.role === 'owner';
  const query = useLeakAlertQuery(route.params.alertId);
  const alert = query.data;
  const isOpen = Boolean(alert) && !alert.resolvedAt && (isOwner || !alert.acknowledgedAt);
  const partProps = { alert, isOwner, isOpen, navigation };
  return (
    <Screen
      title={t('care.leak.title')}
      query={query}
      footer={(isOpen || alert?.requestId) && <AlertActions {...partProps} />}
    >
      {() => <AlertDetails {...partProps} />}
    </Screen>
  );
}
