// The icon and tone of each domain value, so that it looks the same on every screen.

export const CATEGORY_APPEARANCES = {
  plumbing: { icon: 'water', tone: 'info' },
  electrical: { icon: 'flash', tone: 'warning' },
  pool: { icon: 'sunny', tone: 'info' },
  garden: { icon: 'leaf', tone: 'success' },
  cleaning: { icon: 'sparkles', tone: 'brand' },
  handyman: { icon: 'hammer', tone: 'warning' },
  inspection: { icon: 'search', tone: 'brand' },
  other: { icon: 'construct', tone: 'neutral' },
};

export const STATUS_APPEARANCES = {
  request: {
    submitted: { icon: 'paper-plane', tone: 'info' },
    quoted: { icon: 'document-text', tone: 'warning' },
    accepted: { icon: 'checkmark', tone: 'brand' },
    scheduled: { icon: 'calendar', tone: 'brand' },
    in_progress: { icon: 'construct', tone: 'success' },
    awaiting_approval: { icon: 'images', tone: 'warning' },
    completed: { icon: 'checkmark-circle', tone: 'success' },
    declined: { icon: 'close-circle', tone: 'neutral' },
    cancelled: { icon: 'close-circle', tone: 'neutral' },
  },
  visit: {
    scheduled: { icon: 'calendar', tone: 'brand' },
    overdue: { icon: 'alert-circle', tone: 'error' },
    en_route: { icon: 'navigate', tone: 'success' },
    on_site: { icon: 'location', tone: 'success' },
    paused: { icon: 'pause', tone: 'warning' },
    finished: { icon: 'images', tone: 'info' },
    approved: { icon: 'checkmark-circle', tone: 'success' },
    revision_requested: { icon: 'refresh', tone: 'warning' },
    cancelled: { icon: 'close-circle', tone: 'neutral' },
  },
  invoice: {
    open: { icon: 'time', tone: 'warning' },
    paid: { icon: 'checkmark-circle', tone: 'success' },
    failed: { icon: 'alert-circle', tone: 'error' },
  },
  urgency: {
    low: { tone: 'neutral' },
    normal: { tone: 'info' },
    high: { tone: 'warning' },
    emergency: { icon: 'warning', tone: 'error' },
  },
  operation: {
    pending: { icon: 'cloud-upload', tone: 'warning' },
    failed: { icon: 'alert-circle', tone: 'error' },
  },
};
