import { useApiQuery } from './base';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import * as trackingService from '../services/tracking';
import { trackingKeys } from '../services/tracking';

/** `position` frames keep it current. A crew's position is never written to the phone's storage. */
export function useTrackingQuery(visitId) {
  return useApiQuery({
    queryKey: trackingKeys.getTracking(visitId),
    fetchData: (api) => trackingService.fetchTracking(api, visitId),
    isPersisted: false,
  });
}

export function useSharingConsentQuery() {
  const dependencies = useDependencies();
  const { user } = useSession();
  return useApiQuery({
    queryKey: trackingKeys.consent,
    fetchData: () => trackingService.loadSharingConsent(dependencies, user.id),
    isPersisted: false,
  });
}

/** Its data is the id of the visit for which this phone shares its position, or null. */
export function useSharedVisitIdQuery() {
  const dependencies = useDependencies();
  return useApiQuery({
    queryKey: trackingKeys.sharedVisitId,
    fetchData: async () => (await trackingService.loadSharing(dependencies))?.visitId ?? null,
    isPersisted: false,
  });
}
