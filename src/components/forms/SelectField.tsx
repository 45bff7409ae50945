import { StyleSheet } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

import { Field, useFieldStyles, type FieldProps } from "./Field";

type SelectFieldProps = FieldProps & {
  /** The text of the current choice. */
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field whose value is chosen in a sheet or a system picker. */
export function SelectField({
  value,
  placeholder = "Choose",
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const fieldStyles = useFieldStyles();
  const text = value || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${text}`}
        onPress={() => onPress()}
        style={[fieldStyles.box, Boolean(fieldProps.error) && fieldStyles.invalidBox]}
      >
        {icon && <Icon name={icon} size={22} color="muted" />}
        <AppText color={value ? "text" : "muted"} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={20} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.sm } });
