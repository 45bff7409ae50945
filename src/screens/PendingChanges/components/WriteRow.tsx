import { StyleSheet, View } from "react-native";

import { writeDefinitions } from "@api/writeRegistry";
import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { IconButton } from "@components/buttons/IconButton";
import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { useMoney } from "@hooks/useMoney";
import { useToday } from "@hooks/useToday";
import type { WriteDescription } from "@offline/defineWrite";
import type { QueuedWrite } from "@offline/WriteStorage";
import { formatRelativeDate, formatTime } from "@utils/dates";

const UNREADABLE_DESCRIPTION: WriteDescription = {
  icon: "file-alert-outline",
  title: "Unreadable change",
};

type WriteRowProps = {
  write: QueuedWrite;
  onRetry: () => void;
  onDiscard: () => void;
  onDismiss: () => void;
};

export function WriteRow({ write, onRetry, onDiscard, onDismiss }: WriteRowProps) {
  const today = useToday();
  const { isLargeText } = useLayoutSize();
  const { formatMoney } = useMoney();
  const { icon, title, detail } =
    writeDefinitions.get(write.type)?.describe(write.payload, { formatMoney }) ??
    UNREADABLE_DESCRIPTION;
  const createdAt = new Date(write.createdAt).toISOString();
  const name = detail ? `${title}, ${detail}` : title;

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        {!isLargeText && (
          <Avatar icon={icon} tone={write.status === "pending" ? "warning" : "danger"} />
        )}
        <View accessible style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          {detail ? (
            <AppText variant="small" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null}
          <AppText variant="caption" color="muted">
            {formatRelativeDate(createdAt, today)}, {formatTime(createdAt)}
          </AppText>
          {write.message !== undefined && (
            <AppText variant="small" color="danger" style={styles.message}>
              {write.message}
            </AppText>
          )}
        </View>
        {write.status === "rejected" && (
          <IconButton icon="close" label={`Dismiss ${name}`} color="muted" onPress={onDismiss} />
        )}
      </View>
      {write.status === "failed" && (
        <ButtonRow>
          <Button
            label="Discard"
            aria-label={`Discard ${name}`}
            variant="danger"
            size="small"
            onPress={onDiscard}
          />
          <Button
            label="Retry"
            aria-label={`Retry ${name}`}
            variant="secondary"
            size="small"
            onPress={onRetry}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  texts: { flex: 1 },
  message: { marginTop: spacing.xs },
});
