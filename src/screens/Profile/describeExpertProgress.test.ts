import { SAMPLE_USERS } from "../../../dev/api/users";
import { describeExpertProgress } from "./describeExpertProgress";

it.each([
  [0, 0, "Become an Expert"],
  [9, 50, "One review from Expert"],
  [7, 80, "3 reviews from Expert"],
  [10, 49, "One thank-you from Expert"],
  [25, 38, "12 thanks from Expert"],
])("describes %i reviews and %i thanks", (reviewCount, thanksReceived, expectedText) => {
  expect(describeExpertProgress({ ...SAMPLE_USERS.member, reviewCount, thanksReceived })).toBe(
    expectedText,
  );
});
