import { palette, tones } from './palette';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const { text, muted, brand, brandDark, error, page, card, sheet, field, cream } = palette;

const pairs = [
  ...[page, card, sheet, field, cream].flatMap((ground) =>
    [text, muted, brand, error].map((ink) => ({ ink, ground })),
  ),
  ...[brand, brandDark, error].map((ground) => ({ ink: palette.onBrand, ground })),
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
