export const TOPIC_APPEARANCES = {
  status: { icon: 'construct', tone: 'brand' },
  quotes: { icon: 'document-text', tone: 'warning' },
  completed_work: { icon: 'checkmark-circle', tone: 'success' },
  messages: { icon: 'chatbubble', tone: 'brand' },
  assignments: { icon: 'briefcase', tone: 'info' },
  reminders: { icon: 'alarm', tone: 'warning' },
  billing: { icon: 'card', tone: 'info' },
  alerts: { icon: 'warning', tone: 'error' },
};
