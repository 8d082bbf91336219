export const PAYMENT_KIND_ICONS = { card: 'card', sepa: 'business', transfer: 'swap-horizontal' };

export const PAYMENT_STATE_APPEARANCES = {
  due: { icon: 'time', tone: 'warning' },
  processing: { icon: 'hourglass', tone: 'info' },
  debit_scheduled: { icon: 'calendar', tone: 'info' },
  failed: { icon: 'alert-circle', tone: 'error' },
  paid: { icon: 'checkmark-circle', tone: 'success' },
  credited: { icon: 'remove-circle', tone: 'neutral' },
  refund_due: { icon: 'arrow-undo', tone: 'warning' },
  refund_processing: { icon: 'hourglass', tone: 'info' },
  refunded: { icon: 'arrow-undo', tone: 'success' },
  deducted: { icon: 'remove-circle', tone: 'neutral' },
};

export const TRANSACTION_APPEARANCES = {
  pending: { icon: 'hourglass', tone: 'info' },
  succeeded: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
  refunded: { icon: 'arrow-undo', tone: 'success' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
};
