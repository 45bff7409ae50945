import type { Product } from "@api/queries/products";
import { Card } from "@components/layout/Card";
import { CardGroup } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { Avatar } from "@components/media/Avatar";
import { AppText } from "@components/typography/AppText";
import { SectionHeading } from "@components/typography/SectionHeading";
import { tones, type ColorName } from "@constants/theme";

import { getHazardLevel } from "./hazardLevels";

export function CompositionSection({ product }: { product: Product }) {
  function getMentionColor(additiveCode: string): ColorName {
    const hazard = product.additives.find(({ code }) => code === additiveCode)?.hazard;
    return hazard ? tones[getHazardLevel(hazard).tone].foreground : "text";
  }

  return (
    <>
      <SectionHeading title="Composition" />
      {product.ingredients ? (
        <Card>
          <AppText variant="small" selectable>
            {product.composition.map(({ text, additiveCode }, index) =>
              additiveCode === null ? (
                text
              ) : (
                <AppText
                  key={index}
                  variant="small"
                  weight="semibold"
                  color={getMentionColor(additiveCode)}
                >
                  {text}
                </AppText>
              ),
            )}
          </AppText>
        </Card>
      ) : (
        <CardGroup>
          <ListRow
            leading={<Avatar icon="help" tone="neutral" size={32} />}
            title="Composition unknown"
            subtitle="Check the label for additives."
            isTitleBold
          />
        </CardGroup>
      )}
    </>
  );
}
