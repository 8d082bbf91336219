function getVisitState(visit) {
  if (visit.allowedActions.includes('book_follow_up')) {
    return visit.status === 'cancelled' ? 'abandoned' : 'revision';
  }
  if (visit.status === 'scheduled' && !visit.crewId) return 'unassigned';
  if (visit.isOverdue) return 'overdue';
  return visit.status === 'revision_requested' ? 'revised' : visit.status;
}

/** The Headline's props for a VisitDetail. */
export function describeVisit(t, { formatDate, formatDateTime }, visit) {
  const key = `support.states.${getVisitState(visit)}`;
  const parameters = {
    name: visit.crewName ?? t('common.visit.crew'),
    time: formatDateTime(visit.scheduledAt),
    date: visit.approvalDueAt && formatDate(visit.approvalDueAt),
  };
  return { title: t(`${key}.title`), message: t(`${key}.message`, parameters) };
}

const STATUSES_OF_VISIT = ['accepted', 'scheduled', 'in_progress', 'awaiting_approval'];

/** The Headline's props for a RequestDetail. While it has work under way, they are its visit's. */
export function describeRequest(t, formatters, { status, quote, visits, closingReason }) {
  if (visits.length > 0 && STATUSES_OF_VISIT.includes(status)) {
    return describeVisit(t, formatters, visits.at(-1));
  }
  if (closingReason) return { title: t('support.states.closed'), message: closingReason };
  const state = status === 'quoted' && quote.status === 'expired' ? 'expired' : status;
  const key = `support.states.${state === 'completed' ? 'approved' : state}`;
  const date = quote && formatters.formatDate(quote.expiresAt);
  return { title: t(`${key}.title`), message: t(`${key}.message`, { date }) };
}

/** The label key, icon and route of support's next step on a VisitDetail, or null. */
export function getVisitStep({ id, crewId, allowedActions }) {
  const route = ['Assignment', { visitId: id }];
  if (allowedActions.includes('book_follow_up')) return { action: 'followUp', route };
  if (allowedActions.includes('reassign')) return { action: crewId ? 'change' : 'assign', route };
  return null;
}

export function getRequestStep({ id, status, visits, allowedActions }) {
  if (allowedActions.includes('send_quote')) {
    const action = status === 'quoted' ? 'correctQuote' : 'quote';
    return { action, route: ['QuoteEditor', { requestId: id }] };
  }
  if (visits.length > 0) return getVisitStep(visits.at(-1));
  const route = ['Assignment', { requestId: id }];
  return allowedActions.includes('schedule_visit') ? { action: 'schedule', route } : null;
}
