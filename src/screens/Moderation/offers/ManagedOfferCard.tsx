import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@api/errors";
import { useOfferActivationMutation, type Offer } from "@api/queries/offers";
import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { Badge } from "@components/feedback/Badge";
import { useToast } from "@components/feedback/ToastProvider";
import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useToday } from "@hooks/useToday";
import { describeOfferEnd } from "@utils/offers";
import { joinDetails } from "@utils/text";

const STATUS_BADGES = {
  active: { label: "Active", tone: "primary", icon: "check-circle-outline" },
  inactive: { label: "Inactive", tone: "warning", icon: "pause-circle-outline" },
  expired: { label: "Expired", tone: "neutral", icon: "calendar-remove-outline" },
} as const;

export function ManagedOfferCard({ offer }: { offer: Offer }) {
  const { id, storeName, title, code, validUntil, active } = offer;
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const activationMutation = useOfferActivationMutation(id);
  const isExpired = validUntil < today;
  const activeStatus = active ? "active" : "inactive";

  function toggleActive() {
    activationMutation.mutateAsync(!active).then(
      () => showToast({ message: active ? "Offer deactivated" : "Offer activated" }),
      (error) => showToast({ message: getErrorMessage(error), kind: "error" }),
    );
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Badge {...STATUS_BADGES[isExpired ? "expired" : activeStatus]} />
      <View>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="small" color="muted">
          {joinDetails(storeName, code, describeOfferEnd(validUntil, today))}
        </AppText>
      </View>
      <ButtonRow>
        {!isExpired && (
          <Button
            label={active ? "Deactivate" : "Activate"}
            variant="neutral"
            size="small"
            isLoading={activationMutation.isPending}
            onPress={toggleActive}
          />
        )}
        <Button
          label="Edit"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate("OfferEditor", { offerId: id })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
