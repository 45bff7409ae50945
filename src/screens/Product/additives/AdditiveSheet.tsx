import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { Avatar } from "@components/media/Avatar";
import { Sheet } from "@components/sheets/Sheet";
import { AppText } from "@components/typography/AppText";
import { radii, spacing, tones } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useLayoutSize } from "@hooks/useLayoutSize";
import { joinDetails } from "@utils/text";

import { getHazardLevel, HAZARD_LEVELS } from "./hazardLevels";

type AdditiveSheetProps = { additive: Schemas["ProductAdditive"]; onClose: () => void };

export function AdditiveSheet({ additive, onClose }: AdditiveSheetProps) {
  const { code, name, nameRu, hazard, note } = additive;
  const { label, tone } = getHazardLevel(hazard);
  const { isLargeText } = useLayoutSize();
  const details = joinDetails(additive.function, nameRu);

  return (
    <Sheet isOpen title={name ? `${code} ${name}` : code} onClose={onClose}>
      <View style={styles.summary}>
        {!isLargeText && <Avatar name={String(hazard ?? "?")} tone={tone} size={48} />}
        <View style={styles.grow}>
          <AppText weight="semibold" color={tones[tone].foreground}>
            {joinDetails(
              label,
              hazard !== null && `level ${hazard} of ${HAZARD_LEVELS.length - 1}`,
            )}
          </AppText>
          {details !== "" && (
            <AppText variant="small" color="muted">
              {details}
            </AppText>
          )}
        </View>
      </View>
      {hazard !== null && <HazardScale hazard={hazard} />}
      <AppText>
        {note ?? "This code isn't in our additive table, so we can't say whether it is safe."}
      </AppText>
      {hazard !== null && (
        <AppText variant="caption" color="muted">
          The level describes the additive itself, not how much of it this product holds. It is a
          guide, not medical advice.
        </AppText>
      )}
    </Sheet>
  );
}

function HazardScale({ hazard }: { hazard: number }) {
  const { colors } = useTheme();
  return (
    <View style={styles.scale}>
      {HAZARD_LEVELS.map(({ label, tone }, level) => (
        <View
          key={label}
          style={[
            styles.step,
            { backgroundColor: colors[tones[tone][level === hazard ? "foreground" : "tint"]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  grow: { flex: 1 },
  scale: { flexDirection: "row", gap: spacing.xs },
  step: { flex: 1, height: 8, borderRadius: radii.pill },
});
