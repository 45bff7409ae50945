import type { Schemas } from "@api/types";
import { formatCount } from "@utils/text";

/** Returns the headline of the progress card, such as `One review from Expert`. */
export function describeExpertProgress(profile: Schemas["Profile"]): string {
  if (profile.isExpert) return "You're an Expert";
  const missingReviewCount = profile.expertReviewCount - profile.reviewCount;
  const missingThanksCount = profile.expertThanksCount - profile.thanksReceived;

  if (missingReviewCount > 0 && missingThanksCount <= 0) {
    return `${missingReviewCount === 1 ? "One review" : formatCount(missingReviewCount, "review")} from Expert`;
  }
  if (missingThanksCount > 0 && missingReviewCount <= 0) {
    return `${missingThanksCount === 1 ? "One thank-you" : `${missingThanksCount} thanks`} from Expert`;
  }
  return "Become an Expert";
}
