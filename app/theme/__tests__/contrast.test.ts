import { scaleLinear } from 'd3-scale';

import { colors, nightPalette } from 'app/theme/colors';
import { DARK_SKY_OFFSET, skies } from 'app/theme/skies';

/** Returns WCAG's relative luminance of a "#rrggbb" or "rgb(r, g, b)" colour. */
function computeLuminance(color) {
  const channels = color.startsWith('#')
    ? color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
    : color.match(/\d+/g);
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['default', colors],
  ['night', nightPalette],
])('in the %s palette', (_, palette) => {
  describe.each(['background', 'surface', 'surfaceRaised'])('on %s', (surfaceName) => {
    test.each(['text', 'textMuted', 'accent', 'secondaryText', 'danger', 'success'])(
      '%s has a contrast of 4.5',
      (textName) => {
        expect(computeContrast(palette[textName], palette[surfaceName])).toBeGreaterThanOrEqual(
          4.5,
        );
      },
    );
  });

  test.each(['accent', 'danger'])('a label on a %s button has a contrast of 4.5', (fillName) => {
    expect(computeContrast(palette.onAccent, palette[fillName])).toBeGreaterThanOrEqual(4.5);
  });
});

test('the large night clock has a contrast of 3', () => {
  expect(computeContrast(colors.nightClock, colors.nightBackground)).toBeGreaterThanOrEqual(3);
});

test.each(Object.entries(skies))(
  'text on the dark part of the %s sky has a contrast of 4.5',
  (_, { gradientStops }) => {
    const scaleColor = scaleLinear(
      gradientStops.map(([offset]) => offset),
      gradientStops.map(([, color]) => color),
    );

    expect(computeContrast(colors.text, scaleColor(DARK_SKY_OFFSET))).toBeGreaterThanOrEqual(4.5);
  },
);
