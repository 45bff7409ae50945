import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { LoyaltyCard } from "@api/queries/cardOverlay";
import { Touchable } from "@components/buttons/Touchable";
import { PendingBadge } from "@components/feedback/Badge";
import { Icon } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { getLastCharacters } from "@utils/cardNumbers";

export const TILE_HEIGHT = 112;

export function CardTile({ card }: { card: LoyaltyCard }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow } = useLayoutSize();
  const ending = getLastCharacters(card.number);

  return (
    <Touchable
      label={`${card.storeName}, ending in ${ending}${card.isPending ? ", pending" : ""}`}
      onPress={() => navigation.navigate("Card", { cardId: card.id })}
      style={[styles.tile, styles.cardTile, { backgroundColor: card.color }]}
    >
      <View style={styles.ornament} />
      <AppText
        variant={isNarrow ? "body" : "heading"}
        weight="semibold"
        color="white"
        numberOfLines={2}
      >
        {card.storeName}
      </AppText>
      {card.isPending && <PendingBadge />}
      <View style={styles.footer}>
        <AppText variant="small" weight="medium" color="white">
          •••• {ending}
        </AppText>
        <InlineIcon name={card.format === "QR" ? "qrcode" : "barcode"} size={22} color="white" />
      </View>
    </Touchable>
  );
}

export function AddCardTile({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable label="Add card" onPress={() => onPress()} style={[styles.tile, styles.addTile]}>
      <Icon name="plus" color="muted" />
      <AppText variant="small" weight="medium" color="muted">
        Add card
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, minHeight: TILE_HEIGHT, padding: 14, borderRadius: radii.card },
  cardTile: { justifyContent: "space-between", gap: spacing.xs, overflow: "hidden" },
  ornament: {
    position: "absolute",
    top: -34,
    right: -26,
    width: 104,
    height: 104,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    opacity: 0.1,
  },
  footer: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.muted,
  },
}));
