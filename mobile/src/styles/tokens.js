const FIXED_COLORS = {
  brand: '#7C3AED',
  brandDeep: '#5B21B6',
  onBrand: '#FFFFFF',
  highlight: '#EC4899',
  scrim: 'rgba(15, 13, 26, 0.6)',
  photoLabel: 'rgba(31, 22, 51, 0.85)',
  photoBackdrop: '#000000',
};

export const PALETTES = {
  light: {
    ...FIXED_COLORS,
    brandForeground: '#5B21B6',
    brandTint: '#F3E8FF',
    background: '#FBFAFF',
    surface: '#FFFFFF',
    textPrimary: '#1F1633',
    textSecondary: '#6B5E82',
    outline: '#EADCFB',
    shadow: 'rgba(91, 33, 182, 0.07)',
    successForeground: '#15803D',
    successTint: '#F0FDF4',
    warningForeground: '#B45309',
    warningTint: '#FFF7ED',
    errorForeground: '#B91C1C',
    errorTint: '#FEF2F2',
    infoForeground: '#0369A1',
    infoTint: '#E0F2FE',
    neutralForeground: '#6B5E82',
    neutralTint: '#F3F0F8',
  },
  dark: {
    ...FIXED_COLORS,
    brandForeground: '#C4B5FD',
    brandTint: '#2A1F4A',
    background: '#0F0D1A',
    surface: '#1A1726',
    textPrimary: '#E8E0F0',
    textSecondary: '#9B8FB5',
    outline: '#2D2640',
    shadow: 'rgba(0, 0, 0, 0.3)',
    successForeground: '#4ADE80',
    successTint: '#052E16',
    warningForeground: '#FBBF24',
    warningTint: '#451A03',
    errorForeground: '#F87171',
    errorTint: '#2D0A0A',
    infoForeground: '#7DD3FC',
    infoTint: '#0C2D48',
    neutralForeground: '#B4AAC9',
    neutralTint: '#262136',
  },
};

/** A tone names a pair of colours: `${tone}Foreground` on `${tone}Tint`. */
export const TONES = ['brand', 'success', 'warning', 'error', 'info', 'neutral'];

export const FONTS = {
  semiBold: 'Nunito_600SemiBold',
  extraBold: 'Nunito_800ExtraBold',
  black: 'Nunito_900Black',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.black, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONTS.black, fontSize: 26, lineHeight: 33 },
  section: { fontFamily: FONTS.black, fontSize: 18, lineHeight: 25 },
  row: { fontFamily: FONTS.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.extraBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  micro: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 16 },
};

export const RADII = { hero: 28, card: 24, control: 20, photo: 16, pill: 999 };
export const SPACING = { xs: 4, sm: 8, gap: 12, card: 16, screen: 18, lg: 24 };
export const SIZES = { button: 56, touchTarget: 48, icon: 22, smallIcon: 16, thumbnail: 64 };
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
