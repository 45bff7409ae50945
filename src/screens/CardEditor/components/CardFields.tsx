import { useNavigation } from "@react-navigation/native";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { KeyboardTypeOptions } from "react-native";

import { Button } from "@components/buttons/Button";
import { ChipRow } from "@components/buttons/ChipRow";
import { Field } from "@components/forms/Field";
import { FormTextField } from "@components/forms/FormTextField";
import { StoreSuggestions } from "@components/stores/StoreSuggestions";
import { CARD_FORMATS, type CardFormat } from "@constants/cards";

import type { CardFormValues } from "../cardFormSchema";
import { CardPreview } from "./CardPreview";
import { ColorField } from "./ColorField";

const FORMAT_OPTIONS = CARD_FORMATS.map((format) => ({ value: format, label: format }));

const NUMBER_INPUT_PROPS: Record<CardFormat, { keyboardType: KeyboardTypeOptions; hint: string }> =
  {
    EAN13: { keyboardType: "number-pad", hint: "The 13 digits under the barcode." },
    CODE128: { keyboardType: "ascii-capable", hint: "Up to 40 digits, Latin letters or symbols." },
    QR: { keyboardType: "default", hint: "Up to 40 characters of any kind." },
  };

const OUTER_SPACE_HINT = "The space at the start or end will be part of the barcode.";

export function CardFields({ form }: { form: UseFormReturn<CardFormValues> }) {
  const { control, setValue, setFocus, trigger } = form;
  const navigation = useNavigation();
  const [storeName, number, format, color] = useWatch({
    control,
    name: ["storeName", "number", "format", "color"],
  });
  const { keyboardType, hint } = NUMBER_INPUT_PROPS[format];

  function changeFormat(newFormat: CardFormat) {
    setValue("format", newFormat, { shouldDirty: true });
    if (number !== "") void trigger("number");
  }

  return (
    <>
      <CardPreview storeName={storeName} number={number} format={format} color={color} />
      <Button
        label="Scan the card"
        variant="secondary"
        icon="barcode-scan"
        onPress={() => navigation.navigate("CardScanner")}
      />
      <FormTextField
        control={control}
        name="storeName"
        label="Store name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("number")}
      />
      <StoreSuggestions
        typedName={storeName}
        onSelect={(name) => setValue("storeName", name, { shouldDirty: true })}
      />
      <Field label="Format">
        <ChipRow label="Format" options={FORMAT_OPTIONS} value={format} onChange={changeFormat} />
      </Field>
      <FormTextField
        control={control}
        name="number"
        label="Card number"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={keyboardType}
        hint={number === number.trim() ? hint : OUTER_SPACE_HINT}
      />
      <ColorField
        value={color}
        onChange={(newColor) => setValue("color", newColor, { shouldDirty: true })}
      />
    </>
  );
}
