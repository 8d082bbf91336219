import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useDataLayer } from '../../context/DataContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useOverlays } from '../../context/OverlayContext';
import { useSession } from '../../context/SessionContext';
import { useSharedVisitIdQuery, useSharingConsentQuery } from '../../queries/tracking';
import * as trackingService from '../../services/tracking';
import { trackingKeys } from '../../services/tracking';
import { Banner } from '../common/Banner';

/** Returns the function that explains sharing once, asks for permission and tells if both are given. */
export function useSharingConsent() {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { user } = useSession();
  const { askConfirmation, showPermissionNotice } = useOverlays();

  return async function requestSharingConsent() {
    if (!(await trackingService.loadSharingConsent(dependencies, user.id))) {
      const isAccepted = await askConfirmation({
        title: t('chat.sharing.consentTitle'),
        message: t('chat.sharing.consentMessage'),
        confirmLabel: t('chat.sharing.consent'),
        cancelLabel: t('common.notNow'),
      });
      if (!isAccepted) return false;
      await trackingService.saveSharingConsent(dependencies, user.id);
    }
    const isPermitted = await dependencies.location.requestPermission();
    if (!isPermitted) await showPermissionNotice('location');
    await queryClient.invalidateQueries({ queryKey: trackingKeys.consent });
    return isPermitted;
  };
}

/** The id of the visit whose status last changed, which is the job that the crew is working on. */
function useLastChangedVisitId(visits = []) {
  const statusKeys = visits.map(({ id, status }) => `${id}:${status}`);
  const [state, setState] = useState({ statusKeys, visitId: null });
  if (statusKeys.join() !== state.statusKeys.join()) {
    const changedVisit = visits.find(
      ({ id }, index) =>
        !state.statusKeys.includes(statusKeys[index]) &&
        state.statusKeys.some((statusKey) => statusKey.startsWith(id)),
    );
    setState({ statusKeys, visitId: changedVisit?.id ?? state.visitId });
  }
  return state.visitId;
}

/** Shares the position while one of the crew's `visits` needs it. Undefined changes nothing. */
export function usePositionSharingSync(visits) {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { subscribeToClose } = useDataLayer();
  // The consent is reloaded on foreground and after a permission request, which retries a start.
  const { data: hasConsent, dataUpdatedAt: consentLoadTime } = useSharingConsentQuery();
  const { data: sharedVisitId } = useSharedVisitIdQuery();
  const preferredId = useLastChangedVisitId(visits) ?? sharedVisitId;
  const isLoaded = ![visits, hasConsent, sharedVisitId].includes(undefined);
  const visitId =
    isLoaded && hasConsent && trackingService.chooseSharedVisit(visits, preferredId)?.id;

  useEffect(() => {
    // Android lets only a visible app start the service.
    if (!isLoaded || (visitId && AppState.currentState === 'background')) return;
    const notice = { title: t('chat.sharing.noticeTitle'), body: t('chat.sharing.noticeBody') };
    const change = visitId
      ? trackingService.startSharingPosition(dependencies, visitId, notice)
      : trackingService.stopSharingPosition(dependencies);
    change.then(() => queryClient.invalidateQueries({ queryKey: trackingKeys.sharedVisitId }));
  }, [isLoaded, visitId, consentLoadTime, dependencies, queryClient, t]);

  useEffect(
    () => subscribeToClose(() => trackingService.stopSharingPosition(dependencies)),
    [subscribeToClose, dependencies],
  );
}

export function PositionSharingBanner({ visit }) {
  const { t } = useTranslation();
  const { data: sharedVisitId } = useSharedVisitIdQuery();
  const requestSharingConsent = useSharingConsent();
  if (!trackingService.chooseSharedVisit([visit]) || sharedVisitId === undefined) return null;
  if (sharedVisitId === visit.id) {
    return <Banner tone="success" icon="navigate" message={t('chat.sharing.active')} />;
  }
  return sharedVisitId ? (
    <Banner icon="navigate" message={t('chat.sharing.otherJob')} />
  ) : (
    <Banner
      tone="warning"
      icon="navigate"
      message={t('chat.sharing.inactive')}
      onPress={requestSharingConsent}
    />
  );
}
