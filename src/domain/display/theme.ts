import { DEFAULT_COLOR, PALETTE } from '../../constants/palette';
import { FIXED_COLORS, NEUTRAL_COLORS } from '../../constants/theme';

export type ColorScheme = 'light' | 'dark';

const TINT_RATIO = { light: 0.1, dark: 0.14 } as const;
const DARK_HEADER_RATIO = 0.36;

const parseChannels = (hexColor: string): number[] =>
  [1, 3, 5].map(offset => parseInt(hexColor.slice(offset, offset + 2), 16));

/** Returns the opaque colour of `foreground` drawn at opacity `ratio` over `background`. */
const blendColors = (foreground: string, background: string, ratio: number): string => {
  const backgroundChannels = parseChannels(background);
  const hexChannels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * ratio + (backgroundChannels[index] ?? 0) * (1 - ratio))
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
};

/** Returns the palette entry for a stored colour, or the default if the palette lacks it. */
export const findPaletteColor = (storedColor: string) =>
  PALETTE.find(({ light }) => light === storedColor.toUpperCase()) ?? DEFAULT_COLOR;

export const createTheme = (themeColor: string, scheme: ColorScheme) => {
  const neutrals = NEUTRAL_COLORS[scheme];
  const accent = findPaletteColor(themeColor);
  const getTint = (color: string) => blendColors(color, neutrals.surface, TINT_RATIO[scheme]);

  return {
    scheme,
    colors: {
      ...neutrals,
      ...FIXED_COLORS,
      accent: accent[scheme],
      accentTint: getTint(accent[scheme]),
      dangerTint: getTint(neutrals.danger),
      accentOnToast: accent.dark,
      header:
        scheme === 'light'
          ? accent.light
          : blendColors(accent.light, neutrals.page, DARK_HEADER_RATIO),
    },
    /** Returns the opaque background for a glyph drawn in `color`. */
    getTint,
    /** Maps a stored colour to its value in this scheme. */
    resolveColor: (storedColor: string): string => findPaletteColor(storedColor)[scheme],
  };
};

export type Theme = ReturnType<typeof createTheme>;
export type ColorToken = keyof Theme['colors'];
