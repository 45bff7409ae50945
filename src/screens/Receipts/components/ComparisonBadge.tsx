import { format, parseISO } from "date-fns";

import type { Schemas } from "@api/types";
import { Badge } from "@components/feedback/Badge";

export function ComparisonBadge({ comparison }: { comparison: Schemas["SpendingComparison"] }) {
  const { throughDate, isWholeMonth, changePercent } = comparison;
  const period = format(parseISO(throughDate), isWholeMonth ? "'in' MMMM" : "'by' d\u00A0MMMM");

  if (changePercent < 0) {
    return <Badge icon="trending-down" label={`${-changePercent}% less than ${period}`} />;
  }
  if (changePercent > 0) {
    return (
      <Badge icon="trending-up" tone="accent" label={`${changePercent}% more than ${period}`} />
    );
  }
  return <Badge icon="trending-neutral" tone="neutral" label={`The same as ${period}`} />;
}
