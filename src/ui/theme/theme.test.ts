import { TEAM_COLOR_TOKENS } from './teamColors';
import { COLORS } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** The backgrounds on which each text color is drawn. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'surfaceRaised'],
  textMuted: ['background', 'surface', 'surfaceMuted'],
  onPrimary: ['primary'],
  success: ['surface', 'successMuted'],
  warning: ['warningMuted'],
  danger: ['surface', 'dangerMuted'],
  onDangerFill: ['dangerFill'],
  onPaused: ['paused'],
  onHeader: ['headerBase', 'headerNeutral'],
  onHeaderMuted: ['headerBase', 'headerNeutral'],
};

/** Parses `#RRGGBB` or `rgba(r, g, b, a)` into `[red, green, blue, alpha]`. */
function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** Returns the opaque color that results from drawing `foreground` over `background`. */
function blendColors(foreground, background) {
  const [red, green, blue, alpha] = parseColor(foreground);
  const channels = [red, green, blue].map(
    (channel, index) => channel * alpha + parseColor(background)[index] * (1 - alpha),
  );
  return `rgba(${channels.join(', ')}, 1)`;
}

/** Returns the relative luminance that WCAG 2 defines. */
function calculateLuminance(color) {
  const [red, green, blue] = parseColor(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(text, background) {
  const luminances = [blendColors(text, background), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Each pair is `[name, text color, background color]`. */
function listLowContrastPairs(pairs) {
  return pairs
    .map(([name, text, background]) => ({ name, ratio: calculateContrastRatio(text, background) }))
    .filter(({ ratio }) => Number.isNaN(ratio) || ratio < MIN_CONTRAST_RATIO);
}

test('the contrast formula gives the known ratio of #777777 on white', () => {
  expect(calculateContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  const colors = COLORS[scheme];

  test('neutral and status text reaches 4.5:1', () => {
    const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => [
        `${text} on ${background}`,
        colors[text],
        colors[background],
      ]),
    );

    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  test.each(Object.keys(TEAM_COLOR_TOKENS))('text in or on %s reaches 4.5:1', (teamColor) => {
    const { header, [scheme]: palette } = TEAM_COLOR_TOKENS[teamColor];

    const pairs = [
      ['onFill on fill', palette.onFill, palette.fill],
      ['team text on tint', palette.text, palette.tint],
      ['team text on surface', palette.text, colors.surface],
      ['team text on background', palette.text, colors.background],
      ['text on tint', colors.text, palette.tint],
      ['onHeader on header', colors.onHeader, header],
      ['onHeaderMuted on header', colors.onHeaderMuted, header],
      ['onHeader on headerControl', colors.onHeader, blendColors(colors.headerControl, header)],
    ];

    expect(listLowContrastPairs(pairs)).toEqual([]);
  });
});
