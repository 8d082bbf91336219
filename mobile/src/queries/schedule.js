import { keepPreviousData } from '@tanstack/react-query';

import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as scheduleService from '../services/schedule';
import { scheduleKeys } from '../services/schedule';

const SCHEDULE_SOURCES = ['visits', 'days-off', 'team'];
const ASSIGNMENT_SENDERS = {
  book: scheduleService.bookVisit,
  followUp: scheduleService.bookFollowUp,
  reassign: scheduleService.reassignVisit,
};

export function useScheduleQuery(startDate) {
  return useApiQuery({
    queryKey: scheduleKeys.getWeek(startDate),
    fetchData: (api) => scheduleService.fetchSchedule(api, startDate),
    dependsOn: SCHEDULE_SOURCES,
  });
}

/** `params` are `scheduledAt`, and `requestId` or `visitId`. */
export function useCrewSuggestionsQuery(params) {
  return useApiQuery({
    queryKey: scheduleKeys.getSuggestions(params),
    fetchData: (api) => scheduleService.fetchCrewSuggestions(api, params),
    placeholderData: keepPreviousData,
    dependsOn: SCHEDULE_SOURCES,
    isPersisted: false,
  });
}

/** `mode` is a key of ASSIGNMENT_SENDERS. `recordId` is a request's for 'book', else a visit's. */
export function useAssignmentMutation(mode, recordId) {
  return useApiMutation({
    sendData: (api, form) => ASSIGNMENT_SENDERS[mode](api, recordId, form),
    resources: ['visits', 'requests', 'plans'],
  });
}

export function useCancelPlanVisitMutation(visitId) {
  return useApiMutation({
    sendData: (api) => scheduleService.cancelPlanVisit(api, visitId),
    resources: ['visits', 'plans'],
  });
}

export function useReleaseVisitMutation(visitId) {
  return useApiMutation({
    sendData: (api) => scheduleService.releaseVisit(api, visitId),
    resources: ['visits', 'requests'],
  });
}

export function useDayMovePreviewQuery(form) {
  return useApiQuery({
    queryKey: scheduleKeys.getDayMovePreview(form),
    fetchData: (api) => scheduleService.fetchDayMovePreview(api, form),
    placeholderData: keepPreviousData,
    dependsOn: SCHEDULE_SOURCES,
    isPersisted: false,
  });
}

export function useMoveDayMutation() {
  return useApiMutation({ sendData: scheduleService.moveDay, resources: ['visits', 'days-off'] });
}

export function useDaysOffQuery(crewId) {
  return usePagedQuery({
    queryKey: scheduleKeys.getDaysOff(crewId),
    fetchPage: (api, page) => scheduleService.fetchDaysOff(api, { crewId, ...page }),
  });
}

export function useCreateDaysOffMutation() {
  return useApiMutation({ sendData: scheduleService.createDaysOff, resources: ['days-off'] });
}

export function useDeleteDaysOffMutation(daysOffId) {
  return useApiMutation({
    sendData: (api) => scheduleService.deleteDaysOff(api, daysOffId),
    resources: ['days-off'],
  });
}
