import { AppText } from "@components/typography/AppText";
import { useMoney } from "@hooks/useMoney";

/** An amount cannot wrap, and at this size it already fills a narrow card. */
const MAX_FONT_SCALE = 1.25;

export function TotalAmount({ amountMinor }: { amountMinor: number }) {
  const { formatMoney } = useMoney();
  return (
    <AppText
      variant="display"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatMoney(amountMinor)}
    </AppText>
  );
}
