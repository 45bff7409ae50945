import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { AppText } from "@components/typography/AppText";
import { spacing } from "@constants/theme";

import { Sheet } from "./Sheet";

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet(props: ConfirmSheetProps) {
  const {
    isOpen,
    title,
    message,
    confirmLabel,
    cancelLabel = "Cancel",
    isDestructive,
    onConfirm,
    onClose,
  } = props;

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AppText color="muted" style={styles.message}>
        {message}
      </AppText>
      <ButtonRow>
        <Button label={cancelLabel} variant="neutral" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={handleConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginTop: -spacing.xs, marginBottom: spacing.sm } });
