import { useState } from "react";

import { useStores } from "@api/queries/stores";
import { Button } from "@components/buttons/Button";
import { Skeleton, SkeletonRows } from "@components/feedback/Skeleton";
import { SearchField } from "@components/forms/SearchField";
import { Avatar } from "@components/media/Avatar";
import { OptionList, type Option } from "@components/sheets/OptionList";
import { AppText } from "@components/typography/AppText";
import { getStoreNameKey, MAX_STORE_NAME_LENGTH } from "@utils/storeNames";
import { storeNameSchema } from "@utils/storeNameSchema";

/** The sheet is not virtualised, so a long list is narrowed by typing. */
const MAX_LISTED_STORES = 30;

type StorePickerProps = {
  regionId: string;
  selectedName: string;
  onSelect: (storeName: string) => void;
};

/** Searches the region's stores on the phone, and accepts a name that is not among them. */
export function StorePicker({ regionId, selectedName, onSelect }: StorePickerProps) {
  const query = useStores(regionId);
  const [text, setText] = useState("");
  const typedName = text.trim().replace(/\s+/g, " ");
  const typedKey = getStoreNameKey(typedName);
  const isTooLong = typedName.length > MAX_STORE_NAME_LENGTH;

  const matchingNames = (query.data ?? [])
    .map(({ name }) => name)
    .filter((name) => getStoreNameKey(name).includes(typedKey))
    .sort((first, second) => getMatchRank(first, typedKey) - getMatchRank(second, typedKey));
  const exactName = matchingNames.find((name) => getStoreNameKey(name) === typedKey);
  const newName =
    !exactName && storeNameSchema.safeParse(typedName).success ? typedName : undefined;

  const options: Option<string>[] = matchingNames
    .slice(0, MAX_LISTED_STORES)
    .map((name) => ({ value: name, label: name, leading: <Avatar name={name} /> }));
  if (newName) {
    options.push({
      value: newName,
      label: `Add “${newName}”`,
      leading: <Avatar icon="plus" tone="neutral" />,
    });
  }

  function submitTypedName() {
    const name = exactName ?? newName;
    if (name) onSelect(name);
  }

  return (
    <>
      <SearchField
        label="Search or type a store"
        value={text}
        onChangeText={setText}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitTypedName}
        error={isTooLong ? `Use up to ${MAX_STORE_NAME_LENGTH} characters.` : undefined}
      />
      {options.length > 0 && (
        <OptionList options={options} selectedValue={selectedName} onSelect={onSelect} />
      )}
      {query.isPending && (
        <Skeleton label="Loading stores">
          <SkeletonRows count={3} />
        </Skeleton>
      )}
      {query.isError && !query.data && (
        <>
          <Hint text="The list of stores didn't load. You can still type the store's name." />
          <Button
            variant="text"
            label="Retry"
            isLoading={query.isFetching}
            onPress={() => void query.refetch()}
          />
        </>
      )}
      {query.data?.length === 0 && (
        <Hint text="No stores here yet. Type a name to add the first." />
      )}
      {matchingNames.length > MAX_LISTED_STORES && <Hint text="Keep typing to see more stores." />}
    </>
  );
}

/** Names that start with the typed text come first, which keeps an exact match within the limit. */
function getMatchRank(name: string, typedKey: string): number {
  return getStoreNameKey(name).startsWith(typedKey) ? 0 : 1;
}

function Hint({ text }: { text: string }) {
  return (
    <AppText variant="small" color="muted" align="center">
      {text}
    </AppText>
  );
}
