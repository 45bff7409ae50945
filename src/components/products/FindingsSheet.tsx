import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@api/types";
import { Button } from "@components/buttons/Button";
import { Badge } from "@components/feedback/Badge";
import { Card } from "@components/layout/Card";
import { Sheet } from "@components/sheets/Sheet";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { formatLongDate } from "@utils/dates";

import { getQualityLevel } from "./getQualityLevel";

type Finding = Schemas["BlacklistEntry"] | Schemas["QualityRating"];

type FindingsSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  findings: Finding[];
  onClose: () => void;
};

/** Lists blacklist entries or quality ratings, each with its agency, date, finding and source. */
export function FindingsSheet({ isOpen, title, message, findings, onClose }: FindingsSheetProps) {
  const navigation = useNavigation();

  function openSource(url: string) {
    onClose();
    navigation.navigate("Browser", { url });
  }

  return (
    <Sheet isOpen={isOpen} title={title} message={message} onClose={onClose}>
      {findings.map((finding, index) => (
        <FindingCard key={index} finding={finding} onOpenSource={openSource} />
      ))}
    </Sheet>
  );
}

type FindingCardProps = { finding: Finding; onOpenSource: (url: string) => void };

function FindingCard({ finding, onOpenSource }: FindingCardProps) {
  const { agency, publishedOn, text, url } = finding;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.agency}>
          <AppText weight="semibold">{agency}</AppText>
          <AppText variant="small" color="muted">
            {formatLongDate(publishedOn)}
          </AppText>
        </View>
        {"score" in finding && (
          <Badge {...getQualityLevel(finding.score)} label={`${finding.score.toFixed(1)} / 5`} />
        )}
      </View>
      {text !== "" && <AppText>{text}</AppText>}
      {url !== null && (
        <Button
          label="Read the source"
          aria-label={`Read the source at ${agency}`}
          variant="secondary"
          size="small"
          trailingIcon="open-in-new"
          onPress={() => onOpenSource(url)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  agency: { flexShrink: 1, maxWidth: "100%" },
});
