import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { getErrorMessage } from "@api/errors";
import { useToast } from "@components/feedback/ToastProvider";
import { CardGroup } from "@components/layout/CardGroup";
import { ListRow } from "@components/layout/ListRow";
import { ConfirmSheet } from "@components/sheets/ConfirmSheet";
import { useServices } from "@contexts/ServicesContext";
import { useTheme } from "@contexts/ThemeContext";
import { useWriteCounts } from "@hooks/useQueuedWrites";
import { formatCount } from "@utils/text";

export function AccountActions() {
  const { accounts } = useServices();
  const { colors } = useTheme();
  const showToast = useToast();
  const { pendingCount, failedCount } = useWriteCounts();
  const unsentCount = pendingCount + failedCount;
  const [openSheet, setOpenSheet] = useState<"signOut" | "deleteAccount" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const showError = (error: unknown) =>
    showToast({ message: getErrorMessage(error), kind: "error" });

  const signOut = () =>
    accounts.signOut().then(() => showToast({ message: "Signed out" }), showError);

  const deletion = useMutation({
    mutationFn: () => accounts.deleteAccount(),
    onSuccess: () => showToast({ message: "Your account has been deleted" }),
    onError: showError,
  });

  return (
    <>
      <CardGroup>
        <ListRow
          icon="logout"
          title="Sign out"
          hasChevron={false}
          disabled={deletion.isPending}
          onPress={() => (unsentCount > 0 ? setOpenSheet("signOut") : signOut())}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          disabled={deletion.isPending}
          trailing={
            deletion.isPending && <ActivityIndicator aria-label="Deleting" color={colors.danger} />
          }
          onPress={() => setOpenSheet("deleteAccount")}
        />
      </CardGroup>
      <ConfirmSheet
        isOpen={openSheet === "signOut"}
        title={`Sign out with ${formatCount(unsentCount, "change")} not sent?`}
        message="Unsent changes stay on this phone, and go out the next time you sign in here."
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === "deleteAccount"}
        isDestructive
        title="Delete your account?"
        message="Your cards, receipts, saved coupons and unsent changes will be erased. Your reviews and prices stay, without your name. This can't be undone."
        confirmLabel="Delete"
        onConfirm={deletion.mutate}
        onClose={closeSheet}
      />
    </>
  );
}
