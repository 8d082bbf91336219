const openAssignment = ({ visitId }) => ['Assignment', { visitId }];
const openVisit = ({ visitId }) => ['StaffVisit', { visitId }];
const openKeyHolding = ({ id }) => ['StaffKeyHolding', { keyHoldingId: id }];
const openInvoice = ({ id }) => ['InvoiceDetail', { invoiceId: id }];

/**
 * How each QueueItemKind looks, and the route that its card opens. A kind without an `icon` takes
 * its category's. `badgeTone` shows the kind's own badge.
 */
export const QUEUE_ITEM_KINDS = {
  leak_alert: {
    action: 'review',
    icon: 'water',
    tone: 'error',
    getRoute: ({ id }) => ['LeakAlert', { alertId: id }],
  },
  submitted_request: { action: 'quote', getRoute: ({ id }) => ['QuoteEditor', { requestId: id }] },
  accepted_request: { action: 'schedule', getRoute: ({ id }) => ['Assignment', { requestId: id }] },
  revision: { action: 'schedule', badgeTone: 'brand', getRoute: openAssignment },
  abandoned_visit: { action: 'schedule', badgeTone: 'warning', getRoute: openAssignment },
  unassigned_visit: { action: 'assign', badgeTone: 'warning', getRoute: openAssignment },
  day_off_visit: { action: 'reassign', badgeTone: 'warning', getRoute: openAssignment },
  flagged_check_in: {
    action: 'review',
    icon: 'location',
    tone: 'error',
    badgeTone: 'error',
    getRoute: ({ visitId }) => ['CheckInReview', { visitId }],
  },
  overdue_visit: { action: 'review', badgeTone: 'error', getRoute: openVisit },
  stalled_visit: { action: 'review', badgeTone: 'warning', getRoute: openVisit },
  key_receipt: { action: 'confirm', icon: 'key', getRoute: openKeyHolding },
  key_return: { action: 'confirm', icon: 'key', getRoute: openKeyHolding },
  failed_payment: { action: 'invoice', icon: 'card', tone: 'error', getRoute: openInvoice },
  unpaid_invoice: { action: 'invoice', icon: 'receipt', tone: 'warning', getRoute: openInvoice },
  refund_due: { action: 'invoice', icon: 'arrow-undo', tone: 'info', getRoute: openInvoice },
  unbatched_debits: {
    action: 'bankFile',
    icon: 'business',
    tone: 'info',
    getRoute: () => ['SepaDebits'],
  },
  unanswered_chat: {
    action: 'reply',
    icon: 'chatbubble-ellipses',
    getRoute: ({ id }) => ['Thread', { threadId: id }],
  },
  stopped_delivery: { action: 'retry', icon: 'cloud-offline', tone: 'error' },
};

const OUTBOX_KIND_PATTERNS = {
  email: /email|code|invitation/,
  notification: /notif/,
  payment: /card|payment/,
  file: /file|pdf|export/,
};

/** Returns the system that an outbox message of `outboxKind` depends on, or 'other'. */
export function getDeliveryType(outboxKind) {
  const types = Object.keys(OUTBOX_KIND_PATTERNS);
  return types.find((type) => OUTBOX_KIND_PATTERNS[type].test(outboxKind)) ?? 'other';
}
