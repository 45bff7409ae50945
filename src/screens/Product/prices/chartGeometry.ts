import { differenceInCalendarDays, parseISO } from "date-fns";

import type { Schemas } from "@api/types";

export type PricePoint = Schemas["PricePoint"];

/** `x` runs from the first day (0) to the last (1), and `y` from the top tick (0) to the bottom (1). */
export type ChartPoint = PricePoint & { x: number; y: number };

const MAX_TICK_INTERVALS = 3;
const MIN_TICK_STEP_MINOR = 100;

/** Returns three or four round amounts that enclose `amounts`, highest first. None is negative. */
export function calculateAmountTicks(amounts: number[]): number[] {
  const lowest = Math.min(...amounts);
  const highest = Math.max(...amounts);

  for (let magnitude = MIN_TICK_STEP_MINOR; ; magnitude *= 10) {
    for (const step of [magnitude, magnitude * 2, magnitude * 5]) {
      // Starting below `lowest` keeps a flat line off the bottom edge.
      const firstIndex = Math.max(Math.ceil(lowest / step) - 1, 0);
      const intervalCount = Math.max(Math.ceil(highest / step) - firstIndex, 2);
      if (intervalCount <= MAX_TICK_INTERVALS) {
        return Array.from(
          { length: intervalCount + 1 },
          (_, index) => (firstIndex + intervalCount - index) * step,
        );
      }
    }
  }
}

/** Scales `history`, which is ordered by date and spans at least two days, to the unit square. */
export function scalePoints(history: PricePoint[], ticks: number[]): ChartPoint[] {
  const countDays = ({ date }: PricePoint) => differenceInCalendarDays(parseISO(date), 0);
  const days = history.map(countDays);
  const [firstDay, lastDay] = [Math.min(...days), Math.max(...days)];
  const [bottomTick, topTick] = [Math.min(...ticks), Math.max(...ticks)];

  return history.map((point) => ({
    ...point,
    x: (countDays(point) - firstDay) / (lastDay - firstDay),
    y: (topTick - point.amountMinor) / (topTick - bottomTick),
  }));
}

export function findNearestPoint(points: ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}
