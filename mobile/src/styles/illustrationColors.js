const SHARED_COLORS = {
  wall: '#FFFFFF',
  wallShade: '#F3ECFF',
  roof: '#E8795A',
  opening: '#5B21B6',
  door: '#7C3AED',
  sun: '#FDE68A',
  sea: '#7DD3FC',
  pool: '#38BDF8',
  terrace: '#FBEEDD',
  trunk: '#4C3A5E',
  blossomLight: '#C4B5FD',
  blossom: '#A78BFA',
  blossomDeep: '#7C3AED',
  flower: '#EC4899',
  flowerLight: '#F472B6',
};

export const ILLUSTRATION_COLORS = {
  light: {
    ...SHARED_COLORS,
    skyTop: '#CDBDFC',
    skyBottom: '#FCE7F3',
    mountain: '#D9C6F5',
    lawn: '#86C9A1',
    lawnShade: '#6DB78C',
  },
  dark: {
    ...SHARED_COLORS,
    skyTop: '#3B1A78',
    skyBottom: '#C2529B',
    mountain: '#5B2B8A',
    lawn: '#5FA584',
    lawnShade: '#4B8F70',
  },
};
