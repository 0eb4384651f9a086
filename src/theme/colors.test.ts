import { colors, gradients, statusColors, textColors } from './colors';

/** The relative luminance of WCAG 2. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const { inverse, ...lightTextColors } = textColors;

describe('colours', () => {
  it.each(Object.entries(lightTextColors))(
    'keep %s text readable on the lightest surface',
    (_tone, color) => {
      expect(getContrast(color, colors.highlight)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(statusColors))(
    'keep the label of the status %s readable',
    (_status, color) => {
      expect(getContrast(inverse, color)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('keep the label of a primary button readable', () => {
    expect(getContrast(colors.white, gradients.primaryButton[0])).toBeGreaterThanOrEqual(4.5);
  });

  it('keep the outline of a control visible on a card', () => {
    expect(getContrast(colors.controlBorder, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
