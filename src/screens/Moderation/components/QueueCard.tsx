import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ModerationItem } from "@api/queries/moderation";
import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { IconButton } from "@components/buttons/IconButton";
import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { flagReasonLabels } from "@constants/flagReasons";
import { spacing } from "@constants/theme";
import { useModerationActions } from "@hooks/useModerationActions";
import { joinDetails } from "@utils/text";

import { describeQueueReason } from "../describeQueueReason";
import { ItemContent } from "./ItemContent";
import { SubmissionSheet } from "./SubmissionSheet";

export function QueueCard({ item }: { item: ModerationItem }) {
  const navigation = useNavigation();
  const { submitDecision, pendingDecision } = useModerationActions();
  const [isSubmissionOpen, setIsSubmissionOpen] = useState(false);
  const { kind, product, reports } = item;
  const reason = describeQueueReason(item);

  function openContext() {
    if (kind === "product") setIsSubmissionOpen(true);
    else navigation.navigate(kind === "price" ? "ComparePrices" : "Product", { gtin: product.id });
  }

  return (
    <Card role="group" aria-label={`${reason.label}, ${product.name}`} style={styles.card}>
      <View style={styles.header}>
        <Badge {...reason} />
        <IconButton
          icon={kind === "product" ? "image-search-outline" : "chevron-right"}
          color="muted"
          label={kind === "product" ? `View the photo of ${product.name}` : `Open ${product.name}`}
          onPress={openContext}
          style={styles.contextButton}
        />
      </View>
      <ItemContent item={item} />
      {reports.length > 0 && (
        <AppText variant="caption" weight="medium">
          {joinDetails(
            ...reports.map(({ reason, count }) => `${flagReasonLabels[reason]} (${count})`),
          )}
        </AppText>
      )}
      <ButtonRow>
        <Button
          label="Hide"
          variant="danger"
          size="small"
          isLoading={pendingDecision === "hide"}
          disabled={pendingDecision === "approve"}
          onPress={() => submitDecision(item, "hide")}
        />
        <Button
          label="Approve"
          variant="secondary"
          size="small"
          isLoading={pendingDecision === "approve"}
          disabled={pendingDecision === "hide"}
          onPress={() => submitDecision(item, "approve")}
        />
      </ButtonRow>
      {isSubmissionOpen && (
        <SubmissionSheet item={item} onClose={() => setIsSubmissionOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  // Keeps the touch target without making the badge's row taller.
  contextButton: { margin: -spacing.md, marginLeft: 0 },
});
