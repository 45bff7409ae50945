import { describeOfferEnd } from "./offers";

it.each([
  ["2020-01-09", "Ended 9 January 2020"],
  ["2020-01-10", "Ends today"],
  ["2020-01-11", "Ends tomorrow"],
  ["2020-01-31", "Until 31 January 2020"],
])("describes the last day %s as %j", (validUntil, expectedText) => {
  expect(describeOfferEnd(validUntil, "2020-01-10")).toBe(expectedText);
});
