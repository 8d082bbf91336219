// Each colour has an icon of its own, so that the colour alone carries no meaning.
export const LOG_COLOUR_APPEARANCES = {
  blue: { icon: 'person', tone: 'info' },
  green: { icon: 'cube', tone: 'success' },
  orange: { icon: 'build', tone: 'warning' },
  red: { icon: 'warning', tone: 'error' },
  grey: { icon: 'create', tone: 'neutral' },
};
