import { useWindowDimensions } from "react-native";

import { spacing, typography } from "@constants/theme";
import { attachUnits } from "@utils/text";

import { AppText, type AppTextProps } from "./AppText";

/** The mean letter width of a wide Cyrillic word in bold, as a fraction of the font size. */
const LETTER_WIDTH_RATIO = 0.65;
/** The screen's gutter and a card's padding, on both sides. */
const CARD_INSET = 4 * spacing.lg;
/** A word that does not fit at this scale is broken, so that large text stays large. */
const MIN_FONT_SCALE_LIMIT = 1.3;

type NameTextProps = Omit<AppTextProps, "children"> & {
  children: string;
  /** The part of the window's width that the text cannot use. */
  horizontalInset?: number;
};

/**
 * The name of a product, store or person. It keeps a number beside its unit, and grows with the
 * system's text size only as far as its longest word fits on one line.
 */
export function NameText({ children, horizontalInset = CARD_INSET, ...textProps }: NameTextProps) {
  const { width } = useWindowDimensions();
  const { fontSize } = typography[textProps.variant ?? "body"];
  const maxWordLength = Math.max(1, ...children.split(/\s/).map((word) => word.length));
  const fittingScale = (width - horizontalInset) / (maxWordLength * fontSize * LETTER_WIDTH_RATIO);

  return (
    <AppText {...textProps} maxFontSizeMultiplier={Math.max(fittingScale, MIN_FONT_SCALE_LIMIT)}>
      {attachUnits(children)}
    </AppText>
  );
}
