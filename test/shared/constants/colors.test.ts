import {
  PEN_COLOR_VALUES,
  THEME_COLORS,
  TOAST_COLORS,
  type ColorName,
} from '@/shared/constants/colors';

/** WCAG 2 relative luminance of a "#RRGGBB" color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = Number.parseInt(color.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'controlBackground']],
  ['secondaryText', ['background', 'surface']],
  ['accent', ['background', 'surface', 'accentBackground']],
  ['destructive', ['background', 'surface']],
  ['accentForeground', ['accent', 'breakAccent']],
];

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  test.each(TEXT_BACKGROUNDS)('gives %s a contrast of 4.5 on %j', (foreground, backgrounds) => {
    const ratios = backgrounds.map((background) =>
      getContrastRatio(colors[foreground], colors[background]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test('gives every pen a contrast of 3 on the canvas', () => {
    const ratios = Object.values(PEN_COLOR_VALUES[scheme]).map((pen) =>
      getContrastRatio(pen, colors.background),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  });
});

test.each(['text', 'action'] as const)('a toast gives its %s a contrast of 4.5', (part) => {
  expect(getContrastRatio(TOAST_COLORS[part], TOAST_COLORS.background)).toBeGreaterThanOrEqual(4.5);
});
