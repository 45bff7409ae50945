import { StyleSheet, View } from "react-native";

import type { ModerationLogEntry } from "@api/queries/moderation";
import { Button } from "@components/buttons/Button";
import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useModerationActions } from "@hooks/useModerationActions";
import { useToday } from "@hooks/useToday";
import { formatRelativeDate, formatTime } from "@utils/dates";
import { joinDetails } from "@utils/text";

import { ItemContent } from "./ItemContent";

const DECISION_BADGES = {
  approve: { label: "Approved", tone: "primary", icon: "check" },
  hide: { label: "Hidden", tone: "danger", icon: "eye-off-outline" },
} as const;

export function LogCard({ entry }: { entry: ModerationLogEntry }) {
  const { undoAction, isUndoing } = useModerationActions();
  const today = useToday();
  const { item, createdAt } = entry;
  const badge = DECISION_BADGES[entry.decision];

  return (
    <Card
      role="group"
      aria-label={joinDetails(badge.label, item?.product.name)}
      style={styles.card}
    >
      <View style={styles.header}>
        {entry.undoneAt === null ? (
          <Badge {...badge} />
        ) : (
          <Badge label={`${badge.label}, then undone`} tone="neutral" icon="undo" />
        )}
        <AppText variant="caption" color="muted" style={styles.details}>
          {joinDetails(
            entry.moderatorName,
            `${formatRelativeDate(createdAt, today)}, ${formatTime(createdAt)}`,
          )}
        </AppText>
      </View>
      {item ? (
        <ItemContent item={item} />
      ) : (
        <AppText variant="small" color="muted">
          This has since been deleted or replaced.
        </AppText>
      )}
      {entry.canUndo && (
        <Button
          label="Undo"
          icon="undo"
          variant="neutral"
          size="small"
          isLoading={isUndoing}
          onPress={() => undoAction(entry.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  details: { flexShrink: 1 },
});
