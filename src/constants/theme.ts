export const Spacing = { xxs: 2, xs: 4, sm: 8, smd: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const Radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const Size = {
  /** Minimum width and height of a touch target. */
  touchTarget: 44,
  button: 52,
  header: 56,
  floatingButton: 60,
  /** Offset of a row's text: its padding, icon tile and gap. */
  rowTextInset: 68,
  /** Maximum content width on a tablet. */
  column: 680,
} as const;

/** PostScript names. The family selects the weight, so no style sets `fontWeight`. */
export const Font = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const Typography = {
  display: { fontFamily: Font.bold, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: Font.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: Font.bold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: Font.semiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: Font.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: Font.regular, fontSize: 16, lineHeight: 22 },
  detailStrong: { fontFamily: Font.medium, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: Font.regular, fontSize: 14, lineHeight: 20 },
  overline: {
    fontFamily: Font.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: Font.regular, fontSize: 12, lineHeight: 16 },
} as const;

export const Shadow = {
  small: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.05)' },
  medium: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.12)' },
  large: { boxShadow: '0 10px 20px rgba(0, 0, 0, 0.18)' },
} as const;

export const NEUTRAL_COLORS = {
  light: {
    page: '#FAFBFC',
    surface: '#FFFFFF',
    inset: '#EFEFF4',
    text: '#2D3748',
    secondary: '#5A6779',
    border: '#E2E8F0',
    danger: '#BE123C',
    onAccent: '#FFFFFF',
    toast: '#2D3748',
  },
  dark: {
    page: '#11151C',
    surface: '#1A1F29',
    inset: '#262D3A',
    text: '#E8ECF2',
    secondary: '#A0AEC0',
    border: '#2F3747',
    danger: '#FDA4AF',
    onAccent: '#11151C',
    toast: '#2F3747',
  },
} as const;

/** Colours that are the same in both appearances. */
export const FIXED_COLORS = {
  onHeader: '#FFFFFF',
  onToast: '#FFFFFF',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;
