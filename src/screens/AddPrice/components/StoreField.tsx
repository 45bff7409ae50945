import { useState } from "react";

import { SelectField } from "@components/forms/SelectField";
import { Sheet } from "@components/sheets/Sheet";

import { StorePicker } from "./StorePicker";

type StoreFieldProps = {
  regionId: string;
  regionName: string;
  value: string;
  error?: string;
  onChange: (storeName: string) => void;
};

export function StoreField({ regionId, regionName, value, error, onChange }: StoreFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectStore(storeName: string) {
    setIsSheetOpen(false);
    onChange(storeName);
  }

  return (
    <>
      <SelectField
        label={`Store in ${regionName}`}
        icon="storefront-outline"
        placeholder="Choose or type a store"
        value={value}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        isFullHeight
        title={`Stores in ${regionName}`}
        onClose={() => setIsSheetOpen(false)}
      >
        <StorePicker regionId={regionId} selectedName={value} onSelect={selectStore} />
      </Sheet>
    </>
  );
}
