import { useConfig } from "@api/queries/config";
import { EmptyState } from "@components/feedback/EmptyState";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { QueryView } from "@components/queries/QueryView";
import { useRegion } from "@hooks/useRegion";
import type { RootScreenProps } from "@navigation/routes";

import { PriceForm } from "./components/PriceForm";

export function AddPriceScreen({ navigation, route }: RootScreenProps<"AddPrice">) {
  const configQuery = useConfig();
  const { regionId, regionName } = useRegion();

  if (regionId !== undefined && regionName !== undefined) {
    return <PriceForm {...route.params} regionId={regionId} regionName={regionName} />;
  }

  return (
    <ScreenFrame title="Add price" isScrollable>
      <QueryView
        query={configQuery}
        skeleton={
          <Skeleton label="Loading regions">
            <SkeletonRows count={3} leading="none" />
          </Skeleton>
        }
      >
        {() => (
          <EmptyState
            icon="map-marker-off-outline"
            title="No regions yet"
            message="Prices can be added once Tillfinch covers a region."
            action={{ label: "Go back", onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
