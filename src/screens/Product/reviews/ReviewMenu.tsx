import { useState } from "react";

import type { Review } from "@api/queries/reviewOverlay";
import { IconButton } from "@components/buttons/IconButton";
import { ReportSheet } from "@components/reports/ReportSheet";
import type { Option } from "@components/sheets/OptionList";
import { OptionSheet } from "@components/sheets/OptionSheet";
import { useModerationActions } from "@hooks/useModerationActions";
import { useSession } from "@hooks/useSession";

type MenuAction = "report" | "hide";

const REPORT_OPTION: Option<MenuAction> = {
  value: "report",
  label: "Report review",
  icon: "flag-outline",
};
const HIDE_OPTION: Option<MenuAction> = {
  value: "hide",
  label: "Hide review",
  icon: "eye-off-outline",
  isDestructive: true,
};

/** The button that offers to report another member's review. A moderator can also hide it. */
export function ReviewMenu({ review, authorName }: { review: Review; authorName: string }) {
  const { isModerator } = useSession();
  const { submitDecision } = useModerationActions();
  const [openSheet, setOpenSheet] = useState<"menu" | "report" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const options = [
    ...(review.isReported ? [] : [REPORT_OPTION]),
    ...(isModerator ? [HIDE_OPTION] : []),
  ];
  if (options.length === 0) return null;

  function handleSelect(action: MenuAction) {
    if (action === "report") setOpenSheet("report");
    else submitDecision({ id: `review-${review.id}`, kind: "review" }, "hide");
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color="muted"
        label={`Options for the review by ${authorName}`}
        onPress={() => setOpenSheet("menu")}
      />
      <OptionSheet
        isOpen={openSheet === "menu"}
        title={`Review by ${authorName}`}
        options={options}
        onSelect={handleSelect}
        onClose={closeSheet}
      />
      {openSheet === "report" && (
        <ReportSheet
          target={{ kind: "review", id: review.id, gtin: review.productId }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
