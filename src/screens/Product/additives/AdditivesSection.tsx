import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Product } from "@api/queries/products";
import type { Schemas } from "@api/types";
import { Touchable } from "@components/buttons/Touchable";
import { CardGroup, cardGroupStyles } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { Avatar } from "@components/media/Avatar";
import { Icon } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { SectionHeading } from "@components/typography/SectionHeading";
import { tones } from "@constants/theme";

import { AdditiveSheet } from "./AdditiveSheet";
import { getHazardLevel } from "./hazardLevels";

type Additive = Schemas["ProductAdditive"];

/** Renders nothing for an unknown composition, which must never read as "no additives". */
export function AdditivesSection({ product }: { product: Product }) {
  const [openAdditive, setOpenAdditive] = useState<Additive | null>(null);
  const { additives, ingredients } = product;
  if (additives.length === 0 && !ingredients) return null;

  return (
    <>
      <SectionHeading
        title="Additives"
        detail={additives.length > 0 ? `${additives.length} found` : undefined}
      />
      <CardGroup>
        {additives.length === 0 && (
          <ListRow
            leading={<Avatar icon="leaf" size={32} />}
            title="No additives found"
            subtitle="None appear in the composition."
            isTitleBold
          />
        )}
        {additives.map((additive) => (
          <AdditiveRow
            key={additive.code}
            additive={additive}
            onPress={() => setOpenAdditive(additive)}
          />
        ))}
      </CardGroup>
      {openAdditive && (
        <AdditiveSheet additive={openAdditive} onClose={() => setOpenAdditive(null)} />
      )}
    </>
  );
}

function AdditiveRow({ additive, onPress }: { additive: Additive; onPress: () => void }) {
  const { code, name, hazard } = additive;
  const { label, tone } = getHazardLevel(hazard);
  return (
    <Touchable
      label={`${name ? `${code} ${name}` : code}, ${label}`}
      onPress={onPress}
      style={cardGroupStyles.row}
    >
      <Avatar name={String(hazard ?? "?")} tone={tone} size={32} />
      <View style={styles.texts}>
        <AppText>
          <AppText weight="semibold">{code}</AppText> {name}
        </AppText>
        <AppText variant="caption" weight="semibold" color={tones[tone].foreground}>
          {label}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
