import { PALETTE } from '../../../constants/palette';
import { createTheme } from '../theme';

const getLuminance = hexColor => {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_ON_BACKGROUND = [
  ...['text', 'secondary', 'accent', 'danger'].flatMap(text =>
    ['page', 'surface', 'inset', 'accentTint'].map(background => [text, background]),
  ),
  ['text', 'dangerTint'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['onHeader', 'header'],
  ['onToast', 'toast'],
  ['accentOnToast', 'toast'],
];

describe.each(['light', 'dark'])('%s appearance', scheme => {
  test.each(PALETTE)('all text in the $name theme has a contrast of 4.5', ({ light }) => {
    const { colors } = createTheme(light, scheme);

    const lowContrastPairs = TEXT_ON_BACKGROUND.filter(
      ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(lowContrastPairs).toEqual([]);
  });
});

test('a colour outside the palette resolves to indigo', () => {
  expect(createTheme('#123456', 'light').colors.accent).toBe('#4F46E5');
});
