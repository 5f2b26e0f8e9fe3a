import { brandGradient, palette, tones } from './palette';

const channel = (hex: string, index: number) =>
  parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = channel(hex, index) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The colour that a translucent `rgba()` fill makes of a ground. */
function covered(hex: string, fill: string): string {
  const [red, green, blue, alpha = 1] = fill.match(/[\d.]+/g)!.map(Number);
  const channels = [red!, green!, blue!].map((value, index) =>
    Math.round(value * alpha + channel(hex, index) * (1 - alpha)),
  );
  return `#${Buffer.from(channels).toString('hex')}`;
}

// axe can't judge text on a gradient. Its ends bound it, with a faint circle or a glass pill on top.
const gradientGrounds = brandGradient
  .flatMap((end) => [end, covered(end, palette.watermark)])
  .flatMap((ground) => [ground, covered(ground, palette.glass)]);

const { text, muted, brand, brandDark, error, page, card, sheet, field, cream } = palette;

const pairs = [
  ...[page, card, sheet, field, cream].flatMap((ground) =>
    [text, muted, brand, error].map((ink) => ({ ink, ground })),
  ),
  ...[brand, brandDark, error, ...gradientGrounds].map((ground) => ({
    ink: palette.onBrand,
    ground,
  })),
  { ink: brandDark, ground: palette.brandHalo },
  ...Object.values(tones),
];

test('every pairing of text and ground keeps a contrast of 4.5', () => {
  const faint = pairs.filter(({ ink, ground }) => {
    const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
    return Math.max(ratio, 1 / ratio) < 4.5;
  });
  expect(faint).toEqual([]);
});
