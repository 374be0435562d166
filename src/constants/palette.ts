/** Theme and category colours. Records store the `light` value. */
export const PALETTE = [
  { name: 'indigo', light: '#4F46E5', dark: '#A5B4FC' },
  { name: 'blue', light: '#1D4ED8', dark: '#93C5FD' },
  { name: 'cyan', light: '#0E7490', dark: '#67E8F9' },
  { name: 'teal', light: '#0F766E', dark: '#5EEAD4' },
  { name: 'green', light: '#147A3A', dark: '#86EFAC' },
  { name: 'olive', light: '#49750E', dark: '#BEF264' },
  { name: 'amber', light: '#965B06', dark: '#FCD34D' },
  { name: 'orange', light: '#BC3F0C', dark: '#FDBA74' },
  { name: 'red', light: '#B91C1C', dark: '#FCA5A5' },
  { name: 'pink', light: '#BE185D', dark: '#F9A8D4' },
  { name: 'purple', light: '#7E22CE', dark: '#D8B4FE' },
  { name: 'slate', light: '#475569', dark: '#CBD5E1' },
] as const;

export const DEFAULT_COLOR = PALETTE[0];
