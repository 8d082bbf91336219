import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as homeCareService from '../services/homeCare';
import { homeCareKeys } from '../services/homeCare';

// A change of stays or of the allowance can resolve a leak alert.
const CARE_RESOURCES = ['properties', 'leak-alerts', 'visit-reports'];
const READING_PAGE_SIZE = 30;

export function useHomeCheckOfferQuery() {
  return useApiQuery({
    queryKey: homeCareKeys.offer,
    fetchData: homeCareService.fetchHomeCheckOffer,
    dependsOn: ['price-items', 'operator-settings'],
  });
}

export function useOrderHomeCheckMutation() {
  return useApiMutation({
    sendData: homeCareService.orderHomeCheck,
    resources: ['requests', 'home-checks'],
  });
}

export function useCareStatusQuery(propertyId) {
  return useApiQuery({
    queryKey: homeCareKeys.getStatus(propertyId),
    fetchData: (api) => homeCareService.fetchCareStatus(api, propertyId),
    dependsOn: ['requests', 'visits', 'plans', 'leak-alerts'],
    enabled: Boolean(propertyId),
  });
}

export function useUpdateCareSettingsMutation(propertyId) {
  return useApiMutation({
    sendData: (api, patch) => homeCareService.updateCareSettings(api, propertyId, patch),
    resources: CARE_RESOURCES,
  });
}

export function useStaysQuery(propertyId) {
  return usePagedQuery({
    queryKey: homeCareKeys.getStays(propertyId),
    fetchPage: (api, page) => homeCareService.fetchStays(api, propertyId, page),
  });
}

export function useCreateStayMutation(propertyId) {
  return useApiMutation({
    sendData: (api, form) => homeCareService.createStay(api, propertyId, form),
    resources: CARE_RESOURCES,
  });
}

export function useDeleteStayMutation(propertyId, periodId) {
  return useApiMutation({
    sendData: (api) => homeCareService.deleteStay(api, propertyId, periodId),
    resources: CARE_RESOURCES,
  });
}

function selectReadingSeries({ pages }) {
  return { readings: pages.flatMap((page) => page.items), healthyRange: pages[0].healthyRange };
}

/** Its `data` is `{readings, healthyRange}`, with the newest reading first. */
export function useReadingsQuery(propertyId, kind) {
  return usePagedQuery({
    queryKey: homeCareKeys.getReadings(propertyId, kind),
    fetchPage: (api, page) =>
      homeCareService.fetchReadings(api, propertyId, { ...page, kind, limit: READING_PAGE_SIZE }),
    select: selectReadingSeries,
    dependsOn: ['visit-reports'],
  });
}

export function useLeakAlertQuery(alertId) {
  return useApiQuery({
    queryKey: homeCareKeys.getLeakAlert(alertId),
    fetchData: (api) => homeCareService.fetchLeakAlert(api, alertId),
  });
}

export function useDismissLeakAlertMutation(alertId) {
  return useApiMutation({
    sendData: (api) => homeCareService.dismissLeakAlert(api, alertId),
    resources: ['leak-alerts'],
  });
}

export function useLeakRequestMutation(alertId) {
  return useApiMutation({
    sendData: (api) => homeCareService.createLeakRequest(api, alertId),
    resources: ['leak-alerts', 'requests'],
  });
}
