// The sentence that opens a request or a visit: where things stand, and whose move is next.
import { getWorkStage } from '../../../offline/visitProgress';
import { getFirstName } from '../../../utils/formatters';

const VISIT_DRIVEN_STATUSES = ['scheduled', 'in_progress', 'awaiting_approval', 'completed'];

function translateHeadline(t, key, values) {
  return {
    title: t(`requests.headlines.${key}.title`, values),
    message: t(`requests.headlines.${key}.message`, values),
  };
}

function getVisitHeadlineKey(visit) {
  if (visit.isOverdue) return 'overdue';
  if (visit.status === 'scheduled' && !visit.crewId) return 'unassigned';
  if (visit.status === 'cancelled')
    return visit.cancellationReason ? 'abandoned' : 'visitCancelled';
  return getWorkStage(visit);
}

export function describeVisit(t, { formatDate, formatDateTime }, visit) {
  return translateHeadline(t, getVisitHeadlineKey(visit), {
    name: getFirstName(visit.crewName ?? t('common.visit.crew')),
    time: formatDateTime(visit.scheduledAt, 'full'),
    date: visit.approvalDueAt && formatDate(visit.approvalDueAt),
  });
}

export function describeRequest(t, formatters, { status, quote, visits, closingReason }) {
  const visit = visits.at(-1);
  if (closingReason) return translateHeadline(t, 'closed', { reason: closingReason });
  if (visit?.status === 'cancelled' && status !== 'cancelled')
    return translateHeadline(t, 'abandoned');
  if (VISIT_DRIVEN_STATUSES.includes(status)) return describeVisit(t, formatters, visit);
  const isExpired = status === 'quoted' && quote.status === 'expired';
  return translateHeadline(t, isExpired ? 'expired' : status, {
    date: quote && formatters.formatDate(quote.expiresAt),
  });
}
