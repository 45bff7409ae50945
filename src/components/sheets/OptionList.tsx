import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Divider } from "@components/layout/Divider";
import { ListRow } from "@components/layout/ListRow";
import type { IconName } from "@components/media/Icon";
import { InlineIcon } from "@components/media/InlineIcon";

export type Option<Value extends string> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  isDestructive?: boolean;
};

export type OptionListProps<Value extends string> = {
  options: readonly Option<Value>[];
  /** Makes the options radio buttons, with null for no selection. Without it they are actions. */
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
};

/** The rows of a sheet. */
export function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>) {
  const isChoice = selectedValue !== undefined;
  return (
    <View role={isChoice ? "radiogroup" : undefined}>
      {options.map((option, index) => (
        <Fragment key={option.value}>
          {index > 0 && <Divider />}
          <ListRow
            role={isChoice ? "radio" : "button"}
            aria-checked={isChoice ? option.value === selectedValue : undefined}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            isDestructive={option.isDestructive}
            hasChevron={false}
            trailing={option.value === selectedValue && <InlineIcon name="check" color="primary" />}
            onPress={() => onSelect(option.value)}
            style={styles.row}
          />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
