export const READING_APPEARANCES = {
  ph: { icon: 'flask', tone: 'brand' },
  chlorine: { icon: 'beaker', tone: 'success' },
  water_meter: { icon: 'speedometer', tone: 'info' },
};

export const RATING_APPEARANCES = {
  healthy: { icon: 'checkmark-circle', tone: 'success' },
  low: { icon: 'arrow-down', tone: 'warning' },
  high: { icon: 'arrow-up', tone: 'warning' },
  occupied: { icon: 'people', tone: 'neutral' },
};

export const RESULT_APPEARANCES = {
  ok: { icon: 'checkmark-circle', tone: 'success' },
  problem: { icon: 'alert-circle', tone: 'error' },
  not_applicable: { icon: 'remove-circle', tone: 'neutral' },
  unanswered: { icon: 'ellipse-outline', tone: 'neutral' },
};
