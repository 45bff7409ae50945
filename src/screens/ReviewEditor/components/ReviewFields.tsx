import { Controller, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Field, useFieldStyles } from "@components/forms/Field";
import { FormTextField } from "@components/forms/FormTextField";
import { StarInput } from "@components/forms/StarInput";
import { SwitchRow } from "@components/forms/SwitchRow";
import { Card } from "@components/layout/Card";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

import { MAX_TEXT_LENGTH, type ReviewFormValues } from "../reviewFormSchema";

const STAR_LABELS = ["Tap a star to rate", "Terrible", "Poor", "Okay", "Good", "Excellent"];

export function ReviewFields({ control }: { control: Control<ReviewFormValues> }) {
  const fieldStyles = useFieldStyles();
  return (
    <>
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <Field label="Rating" isLabelHidden error={fieldState.error?.message}>
            <Card style={[styles.rating, fieldState.invalid && fieldStyles.invalidBox]}>
              <StarInput value={field.value} onChange={field.onChange} />
              <AppText variant="small" weight="medium" color="muted" align="center">
                {STAR_LABELS[field.value]}
              </AppText>
            </Card>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label="Your review"
        isLabelHidden
        placeholder="What did you like or dislike? (optional)"
        multiline
        characterLimit={MAX_TEXT_LENGTH}
      />
      <Controller
        control={control}
        name="purchased"
        render={({ field }) => (
          <SwitchRow
            label="I bought this product"
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ rating: { gap: spacing.xs } });
