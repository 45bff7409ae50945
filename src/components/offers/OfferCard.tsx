import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useSavedOffers, type Offer } from "@api/queries/offers";
import { setOfferSaved } from "@api/writes/offers";
import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { Touchable } from "@components/buttons/Touchable";
import { PendingBadge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { radii, sizes, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";
import { useCopyText } from "@hooks/useCopyText";
import { useMemberAction } from "@hooks/useMemberAction";
import { useToday } from "@hooks/useToday";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { describeOfferEnd } from "@utils/offers";

/** Fits about twelve letters of a code on one line. */
const CODE_MAX_FONT_SCALE = 1.75;

export function OfferCard({ offer }: { offer: Offer }) {
  const { id, title, code, url, validUntil } = offer;
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const copyText = useCopyText();
  const runAsMember = useMemberAction();
  const { enqueue } = useWriteQueue();
  const { savedIds, pendingIds } = useSavedOffers();
  const isSaved = savedIds.has(id);

  function toggleSaved() {
    runAsMember(() => enqueue(setOfferSaved, { offerId: id, title, isSaved: !isSaved }));
  }

  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          <View style={styles.details}>
            <AppText variant="small" color={validUntil === today ? "accent" : "muted"}>
              {describeOfferEnd(validUntil, today)}
            </AppText>
            {pendingIds.has(id) && <PendingBadge />}
          </View>
        </View>
        <IconButton
          icon={isSaved ? "bookmark" : "bookmark-outline"}
          color={isSaved ? "primary" : "muted"}
          label={isSaved ? `Remove from saved: ${title}` : `Save: ${title}`}
          onPress={toggleSaved}
          style={styles.saveButton}
        />
      </View>
      {(code !== null || url !== null) && (
        <View style={styles.actions}>
          {code !== null && (
            <Touchable
              label={`Copy code ${code}`}
              onPress={() => copyText(code, "Code copied")}
              style={styles.codeButton}
            >
              <AppText
                weight="semibold"
                color="primary"
                maxFontSizeMultiplier={CODE_MAX_FONT_SCALE}
                style={styles.code}
              >
                {code}
              </AppText>
              <InlineIcon name="content-copy" size={20} color="primary" />
            </Touchable>
          )}
          {url !== null && (
            <Button
              label="Open"
              aria-label={`Open: ${title}`}
              variant="secondary"
              size="small"
              trailingIcon="open-in-new"
              onPress={() => navigation.navigate("Browser", { url })}
              style={styles.openButton}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "flex-start" },
  texts: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  saveButton: { marginTop: -10, marginRight: -10 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  codeButton: {
    flexDirection: "row",
    // Takes the spare width, so that Open stretches only when it has a line to itself.
    flexGrow: 100,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radii.control,
    borderColor: colors.primary,
  },
  code: { flexShrink: 1, minWidth: 0, letterSpacing: 1 },
  openButton: { flexGrow: 1, paddingHorizontal: spacing.lg },
}));
