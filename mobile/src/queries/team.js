import { useApiMutation, useApiQuery, usePagedQuery } from './base';
import * as teamService from '../services/team';
import { teamKeys } from '../services/team';

const AFFECTED_RESOURCES = ['team', 'professionals', 'visits'];

export function useTeamQuery() {
  return usePagedQuery({ queryKey: teamKeys.list, fetchPage: teamService.fetchTeamMembers });
}

export function useTeamMemberQuery(userId) {
  return useApiQuery({
    queryKey: teamKeys.getDetail(userId),
    fetchData: (api) => teamService.fetchTeamMember(api, userId),
    dependsOn: ['visits'],
  });
}

export function useInviteMemberMutation() {
  return useApiMutation({ sendData: teamService.inviteTeamMember, resources: ['team'] });
}

export function useUpdateMemberMutation(userId) {
  return useApiMutation({
    sendData: (api, patch) => teamService.updateTeamMember(api, userId, patch),
    resources: AFFECTED_RESOURCES,
  });
}

export function useMemberActionMutation(userId, action) {
  return useApiMutation({
    sendData: (api) => teamService.postTeamMemberAction(api, userId, action),
    resources: AFFECTED_RESOURCES,
  });
}
