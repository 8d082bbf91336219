// Each resource maps to a route's name, and the parameter that takes the record's id.
const SHARED_ROUTES = {
  threads: ['Thread', 'threadId'],
  invoices: ['InvoiceDetail', 'invoiceId'],
  'leak-alerts': ['LeakAlert', 'alertId'],
};
const ROUTES_BY_ROLE = {
  owner: {
    requests: ['RequestDetail', 'requestId'],
    visits: ['VisitDetail', 'visitId'],
    'home-checks': ['HomeCheck', 'propertyId'],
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
// These screens take no id.
const FIXED_ROUTES = {
  jobs: { name: 'Tabs', params: { screen: 'Jobs' } },
  exports: { name: 'DataExport' },
};

/** Returns the `{name, params}` of the screen on which `role` sees a record, if any. */
export function getRecordRoute(role, resource, recordId) {
  const [name, parameterName] = ROUTES_BY_ROLE[role][resource] ?? SHARED_ROUTES[resource] ?? [];
  return name ? { name, params: { [parameterName]: recordId } } : FIXED_ROUTES[resource];
}
