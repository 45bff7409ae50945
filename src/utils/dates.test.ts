import {
  formatDayAndMonth,
  formatIsoDate,
  formatMonth,
  formatRelativeDate,
  formatTime,
} from "./dates";

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ["2027-01-10", "Today"],
  ["2027-01-09", "Yesterday"],
  ["2027-01-08", "8 Jan"],
  ["2026-12-28", "28 Dec 2026"],
])("describes %s as %s", (isoDate, expected) => {
  expect(formatRelativeDate(isoDate, "2027-01-10")).toBe(expected);
});

it("adds the year to a day and month only outside the current year", () => {
  expect(formatDayAndMonth("2027-01-31")).toBe("31 January");
  expect(formatDayAndMonth("2028-01-31")).toBe("31 January 2028");
});

it("takes the calendar day from the phone's clock", () => {
  expect(formatIsoDate(new Date())).toBe("2027-01-10");
});

it("shows a time without an offset as written", () => {
  expect(formatMonth("2027-01-31T23:50:00")).toBe("January 2027");
  expect(formatTime("2027-01-31T23:50:00")).toBe("23:50");
});
