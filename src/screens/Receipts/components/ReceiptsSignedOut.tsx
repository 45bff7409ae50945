import { ScreenFrame } from "@components/layout/ScreenFrame";
import { SignedOutState } from "@components/queries/SignedOutState";

/** The whole of any receipt screen for a guest. */
export function ReceiptsSignedOut({ title }: { title: string }) {
  return (
    <ScreenFrame title={title} isScrollable>
      <SignedOutState
        icon="receipt-text-outline"
        title="See where the money goes"
        message="Sign in to scan your receipts and follow your spending by category."
      />
    </ScreenFrame>
  );
}
