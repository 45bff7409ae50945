import { act, renderHook } from "@testing-library/react-native";

import { useToday } from "./useToday";

afterEach(() => jest.useRealTimers());

it("changes at every midnight while the app stays open", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 31, 23, 59) });
  const { result } = renderHook(useToday);
  expect(result.current).toBe("2027-01-31");

  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe("2027-02-01");

  act(() => jest.advanceTimersByTime(24 * 3_600_000));
  expect(result.current).toBe("2027-02-02");
});
