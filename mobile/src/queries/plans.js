import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as planService from '../services/plans';
import { planKeys } from '../services/plans';

const CHANGED_RESOURCES = ['plans', 'visits'];
// A plan shows its booked visits, and paying an invoice can lift its suspension.
const PLAN_DEPENDENCIES = ['visits', 'invoices'];

/** Support passes `{ownerId}`. */
export function usePlansQuery(filters = {}) {
  return usePagedQuery({
    queryKey: planKeys.getList(filters),
    fetchPage: (api, page) => planService.fetchPlans(api, { ...filters, ...page }),
    dependsOn: PLAN_DEPENDENCIES,
  });
}

export function usePlanQuery(planId) {
  return useApiQuery({
    queryKey: planKeys.getDetail(planId),
    fetchData: (api) => planService.fetchPlan(api, planId),
    dependsOn: PLAN_DEPENDENCIES,
  });
}

/** `schedule` is `{frequency, startDate}`. */
export function usePlanPreviewQuery(schedule) {
  return useApiQuery({
    queryKey: planKeys.getPreview(schedule),
    fetchData: (api) => planService.fetchPlanPreview(api, schedule),
    placeholderData: keepPreviousData,
    isPersisted: false,
  });
}

export function useCreatePlanMutation() {
  return useApiMutation({ sendData: planService.createPlan, resources: CHANGED_RESOURCES });
}

export function useChangePlanMutation(planId, action) {
  return useApiMutation({
    sendData: (api, form) => planService.changePlan(api, planId, action, form),
    resources: CHANGED_RESOURCES,
  });
}

export function usePauseOwnerPlansMutation() {
  return useApiMutation({ sendData: planService.pauseOwnerPlans, resources: CHANGED_RESOURCES });
}
