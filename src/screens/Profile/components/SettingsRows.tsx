import { useState } from "react";

import { useProfile } from "@api/queries/account";
import { useToast } from "@components/feedback/ToastProvider";
import { CardGroup } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { RegionSheet } from "@components/regions/RegionSheet";
import type { Option } from "@components/sheets/OptionList";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { type Appearance, useAppearance } from "@contexts/ThemeContext";
import { useRegion } from "@hooks/useRegion";

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: "system", label: "System", icon: "cellphone" },
  { value: "light", label: "Light", icon: "white-balance-sunny" },
  { value: "dark", label: "Dark", icon: "weather-night" },
];

export function SettingsRows() {
  const showToast = useToast();
  const { regionName } = useRegion();
  const { isRegionPending } = useProfile();
  const { appearance, setAppearance } = useAppearance();
  const [openSheet, setOpenSheet] = useState<"region" | "appearance" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function saveAppearance(newAppearance: Appearance) {
    setAppearance(newAppearance).catch(() =>
      showToast({ message: "Couldn't save this for next time.", kind: "error" }),
    );
  }

  return (
    <>
      <CardGroup>
        <ListRow
          icon="map-marker-outline"
          title="Home region"
          value={regionName}
          subtitle={isRegionPending ? "Pending" : undefined}
          onPress={() => setOpenSheet("region")}
        />
        <ListRow
          icon="theme-light-dark"
          title="Appearance"
          value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
          onPress={() => setOpenSheet("appearance")}
        />
      </CardGroup>
      <RegionSheet isOpen={openSheet === "region"} onClose={closeSheet} />
      <OptionSheet
        isOpen={openSheet === "appearance"}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        selectedValue={appearance}
        onSelect={saveAppearance}
        onClose={closeSheet}
      />
    </>
  );
}
