import type { ModerationItem } from "@api/queries/moderation";
import type { IconName } from "@components/media/Icon";
import type { Tone } from "@constants/theme";
import { formatCount, joinDetails } from "@utils/text";

type QueueReason = { label: string; tone: Tone; icon: IconName };

function formatPriceRatio(amountMinor: number, averageMinor: number): string {
  const ratio = amountMinor / averageMinor;
  const digits = ratio < 1 ? { maximumSignificantDigits: 2 } : { maximumFractionDigits: 1 };
  return `${ratio.toLocaleString("en-US", digits)}× the average`;
}

/** Returns the badge that says what `item` is and why it is in the queue. */
export function describeQueueReason({ kind, price, reports }: ModerationItem): QueueReason {
  if (kind === "product") {
    return { label: "New product", tone: "primary", icon: "package-variant-closed" };
  }
  const reportCount = reports.reduce((sum, { count }) => sum + count, 0);
  const reportLabel = reportCount > 0 && formatCount(reportCount, "report");
  if (!price) {
    return { label: joinDetails("Review", reportLabel), tone: "danger", icon: "flag-outline" };
  }
  const { amountMinor, averageMinor, flagReason } = price;
  const label = joinDetails(
    "Price",
    flagReason === "outlier" &&
      averageMinor !== null &&
      formatPriceRatio(amountMinor, averageMinor),
    flagReason === "resubmitted" && "sent again after moderation",
    reportLabel,
  );
  return { label, tone: "accent", icon: "tag-outline" };
}
