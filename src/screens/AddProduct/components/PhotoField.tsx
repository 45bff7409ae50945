import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

import { Button } from "@components/buttons/Button";
import { Touchable } from "@components/buttons/Touchable";
import { Card } from "@components/layout/Card";
import { Avatar } from "@components/media/Avatar";
import { PhotoSourceSheet } from "@components/photos/PhotoSourceSheet";
import { AppText } from "@components/typography/AppText";
import { radii, spacing } from "@constants/theme";
import { createThemedStyles } from "@contexts/ThemeContext";

const PREVIEW_SIZE = 112;

type PhotoFieldProps = { uri: string | null; onChange: (uri: string | null) => void };

export function PhotoField({ uri, onChange }: PhotoFieldProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      {uri === null ? (
        <Touchable label="Add a photo" onPress={openSheet} style={styles.placeholder}>
          <Avatar icon="camera-plus-outline" size={48} />
          <AppText weight="semibold" color="primary" align="center">
            Add a photo
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            The front of the pack, in good light
          </AppText>
        </Touchable>
      ) : (
        <Card style={styles.card}>
          <Image
            source={uri}
            accessible
            accessibilityLabel="Product photo"
            contentFit="cover"
            style={styles.preview}
          />
          <View style={styles.actions}>
            <Button label="Change photo" variant="secondary" size="small" onPress={openSheet} />
            <Button
              label="Remove photo"
              variant="neutral"
              size="small"
              onPress={() => onChange(null)}
            />
          </View>
        </Card>
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onPick={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: PREVIEW_SIZE + 2 * spacing.lg,
    padding: spacing.lg,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: radii.card,
    borderColor: colors.muted,
  },
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
  actions: { flex: 1, gap: spacing.sm },
}));
