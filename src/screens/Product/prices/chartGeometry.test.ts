import fc from "fast-check";

import { calculateAmountTicks, findNearestPoint, scalePoints } from "./chartGeometry";

const history = [
  { date: "2027-01-01", amountMinor: 8500 },
  { date: "2027-01-02", amountMinor: 9500 },
  { date: "2027-01-11", amountMinor: 9000 },
];

it("chooses round ticks", () => {
  expect(calculateAmountTicks([8590, 9250])).toEqual([9500, 9000, 8500]);
});

it("centres a flat line", () => {
  expect(calculateAmountTicks([9000, 9000])).toEqual([9100, 9000, 8900]);
});

it("encloses any amounts in three or four non-negative ticks", () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 10 ** 11 }), { minLength: 2 }), (amounts) => {
      const ticks = calculateAmountTicks(amounts);

      expect([3, 4]).toContain(ticks.length);
      expect(ticks[0]).toBeGreaterThanOrEqual(Math.max(...amounts));
      expect(ticks.at(-1)).toBeLessThan(Math.min(...amounts));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});

it("spaces points by date, not by index", () => {
  expect(scalePoints(history, [9500, 9000, 8500])).toMatchObject([
    { x: 0, y: 1 },
    { x: 0.1, y: 0 },
    { x: 1, y: 0.5 },
  ]);
});

it("finds the point nearest to a touch, also beyond the plot", () => {
  const points = scalePoints(history, [9500, 8500]);

  expect(findNearestPoint(points, 0.4).date).toBe("2027-01-02");
  expect(findNearestPoint(points, 1.3).date).toBe("2027-01-11");
});
