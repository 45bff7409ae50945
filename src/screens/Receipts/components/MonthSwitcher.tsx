import { addMonths, format, parseISO } from "date-fns";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSpendingMonths } from "@api/queries/spending";
import { IconButton } from "@components/buttons/IconButton";
import { Touchable } from "@components/buttons/Touchable";
import { InlineIcon } from "@components/media/InlineIcon";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { AppText } from "@components/typography/AppText";
import { sizes, spacing } from "@constants/theme";
import { useMoney } from "@hooks/useMoney";
import { useCurrentMonth } from "@hooks/useToday";
import { formatMonth } from "@utils/dates";
import { formatCount, joinDetails } from "@utils/text";

type MonthSwitcherProps = { month: string; onChange: (month: string) => void };

function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), "yyyy-MM");
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps) {
  const { formatMoney } = useMoney();
  const { query, months } = useSpendingMonths();
  const currentMonth = useCurrentMonth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const totals = new Map(query.data?.items.map((total) => [total.month, total]));
  const selectableMonths = [...new Set([currentMonth, month, ...months])].sort().reverse();

  function describeMonth(value: string) {
    const total = totals.get(value);
    return (
      total &&
      joinDetails(formatMoney(total.totalMinor), formatCount(total.receiptCount, "receipt"))
    );
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={query.data !== undefined && month === selectableMonths.at(-1)}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Touchable
        label={`${formatMonth(month)}, choose month`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.month}
      >
        <AppText variant="small" weight="medium" color="muted" align="center" style={styles.label}>
          {formatMonth(month)}
        </AppText>
        <InlineIcon name="chevron-down" size={16} color="muted" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={month === selectableMonths[0]}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title="Month"
        options={selectableMonths.map((value) => ({
          value,
          label: formatMonth(value),
          description: describeMonth(value),
        }))}
        selectedValue={month}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: -spacing.sm,
  },
  month: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
