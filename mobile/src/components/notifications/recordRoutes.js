// Each resource maps to a route's name, and the parameter that takes the record's id.
const SHARED_ROUTES = {
  threads: ['Thread', 'threadId'],
  invoices: ['InvoiceDetail', 'invoiceId'],
};
const ROUTES_BY_ROLE = {
  owner: {
    requests: ['RequestDetail', 'requestId'],
    visits: ['VisitDetail', 'visitId'],
    properties: ['Vault', 'propertyId'],
    plans: ['PlanDetail', 'planId'],
    'key-holdings': ['KeyHoldingDetail', 'keyHoldingId'],
  },
  crew: { visits: ['JobRun', 'visitId'] },
  support: {
    requests: ['StaffRequest', 'requestId'],
    visits: ['StaffVisit', 'visitId'],
    'key-holdings': ['StaffKeyHolding', 'keyHoldingId'],
  },
};
const TABS_BY_RESOURCE = { jobs: 'Jobs', exports: 'Account' };

/** Returns the `{name, params}` of the screen on which `role` sees a record, or null. */
export function getRecordRoute(role, resource, recordId) {
  const [name, parameterName] = ROUTES_BY_ROLE[role][resource] ?? SHARED_ROUTES[resource] ?? [];
  if (name) return { name, params: { [parameterName]: recordId } };
  const screen = TABS_BY_RESOURCE[resource];
  return screen ? { name: 'Tabs', params: { screen } } : null;
}
