export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { md: 14, lg: 20, xl: 28, pill: 999 };

export const MIN_TARGET_SIZE = 48;

export const MIN_FONT_SIZE = 11;

export const MAX_CONTENT_WIDTH = 640;

/** PostScript names. Android falls back to the system font if a style also sets fontWeight. */
export const FONTS = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  numberSemiBold: 'BarlowCondensed-SemiBold',
  numberBold: 'BarlowCondensed-Bold',
};

/** The size of the number fonts at which a digit is 1 point wide. */
export const FONT_SIZE_PER_DIGIT_WIDTH = 2;

export const SCHEME_COLORS = {
  light: {
    background: '#F1F3F7',
    surface: '#FFFFFF',
    surfaceMuted: '#E5E8EF',
    border: '#DCE0E8',
    text: '#0D1220',
    textMuted: '#525B70',
    primary: '#0D1220',
    onPrimary: '#FFFFFF',
    success: '#0A6E38',
    successMuted: '#DCF5E6',
    warning: '#7A4A00',
    warningMuted: '#FFEFC7',
    danger: '#B91C2B',
    dangerMuted: '#FDE6E8',
    surfaceRaised: '#FFFFFF',
  },
  dark: {
    background: '#090C13',
    surface: '#151A25',
    surfaceMuted: '#232A39',
    border: '#283042',
    text: '#F4F6FB',
    textMuted: '#A3ACC0',
    primary: '#F4F6FB',
    onPrimary: '#0D1220',
    success: '#4ADE8B',
    successMuted: '#11301F',
    warning: '#FFC94D',
    warningMuted: '#37290A',
    danger: '#FF8590',
    dangerMuted: '#3A151B',
    surfaceRaised: '#3A4358',
  },
};

/** The colors that are the same in both schemes. */
export const FIXED_COLORS = {
  headerBase: '#12162A',
  headerNeutral: '#39425E',
  onHeader: '#FFFFFF',
  onHeaderMuted: 'rgba(255, 255, 255, 0.85)',
  headerSeparator: 'rgba(255, 255, 255, 0.5)',
  headerControl: 'rgba(0, 0, 0, 0.28)',
  headerTrack: 'rgba(255, 255, 255, 0.2)',
  live: '#4ADE8B',
  paused: '#FFC94D',
  onPaused: '#241B00',
  dangerFill: '#C81E2E',
  onDangerFill: '#FFFFFF',
  switchOn: '#16A155',
  switchOff: '#858EA3',
  switchThumb: '#FFFFFF',
  crestShade: 'rgba(0, 0, 0, 0.08)',
  scrim: 'rgba(4, 6, 12, 0.58)',
};

export const FLOATING_SHADOW = '0 6px 18px rgba(0, 0, 0, 0.3)';
