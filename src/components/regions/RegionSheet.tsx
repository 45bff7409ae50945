import { useConfig } from "@api/queries/config";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { QueryView } from "@components/queries/QueryView";
import { OptionList } from "@components/sheets/OptionList";
import { Sheet } from "@components/sheets/Sheet";
import { AppText } from "@components/typography/AppText";
import { useRegion } from "@hooks/useRegion";

type RegionSheetProps = { isOpen: boolean; onClose: () => void };

export function RegionSheet({ isOpen, onClose }: RegionSheetProps) {
  const configQuery = useConfig();
  const { regionId, setRegion } = useRegion();

  function handleSelect(selectedRegionId: string) {
    onClose();
    if (selectedRegionId !== regionId) void setRegion(selectedRegionId);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Your region"
      message="Prices and averages come from stores in this region."
      onClose={onClose}
    >
      <QueryView
        query={configQuery}
        isCompact
        skeleton={
          <Skeleton label="Loading regions">
            <SkeletonRows count={3} leading="none" />
          </Skeleton>
        }
      >
        {({ regions }) =>
          regions.length === 0 ? (
            <AppText>No regions are available yet.</AppText>
          ) : (
            <OptionList
              options={regions.map((region) => ({ value: region.id, label: region.name }))}
              selectedValue={regionId ?? null}
              onSelect={handleSelect}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
