import { createURL } from 'expo-linking';

const PATHS_BY_ROLE = {
  owner: {
    RequestDetail: 'requests/:requestId',
    VisitDetail: 'visits/:visitId',
    Vault: 'properties/:propertyId',
    PropertyAccess: 'properties/:propertyId/access',
    Plans: 'plans',
    PlanDetail: 'plans/:planId',
    KeyHoldings: 'key-holdings',
  },
  crew: { JobRun: 'visits/:visitId' },
  support: {
    StaffRequest: 'requests/:requestId',
    StaffVisit: 'visits/:visitId',
    StaffKeyHolding: 'key-holdings/:keyHoldingId',
  },
};

/** A link such as jacaranda://requests/ID opens that record above the role's tabs. */
export function buildLinking(role) {
  return {
    prefixes: [createURL('/')],
    config: {
      initialRouteName: 'Tabs',
      screens: { ...PATHS_BY_ROLE[role], Thread: 'threads/:threadId' },
    },
  };
}
