import type { Review } from "@api/queries/reviewOverlay";
import { Notice } from "@components/feedback/Notice";

export function ModerationNotice({ status }: Pick<Review, "status">) {
  if (status === "visible") return null;
  return status === "flagged" ? (
    <Notice
      tone="accent"
      icon="flag-outline"
      title="Waiting for a moderator"
      message="Other members reported this review. Only you can see it until a moderator decides."
    />
  ) : (
    <Notice
      tone="danger"
      icon="eye-off-outline"
      title="Hidden by a moderator"
      message="Only you can see this review, even if you edit it."
    />
  );
}
