import { palettes, tones, type ColorName } from "./theme";

const MIN_TEXT_CONTRAST = 4.5;

/** The WCAG relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs: [ColorName, ColorName][] = [
  ["text", "background"],
  ["text", "card"],
  ["onPrimary", "primary"],
  ["white", "alert"],
  ["primaryTint", "text"],
  ...Object.values(tones).flatMap(({ foreground, tint }): [ColorName, ColorName][] => [
    [foreground, tint],
    [foreground, "card"],
    [foreground, "background"],
    ["text", tint],
  ]),
];

it.each(Object.entries(palettes))("keeps text readable in the %s palette", (_scheme, colors) => {
  const unreadablePairs = textPairs.filter(
    ([foreground, background]) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(unreadablePairs).toEqual([]);
});
