import { addDays, differenceInCalendarDays, parseISO } from "date-fns";
import { useState } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { AppText, type AppTextProps } from "@components/typography/AppText";
import { spacing } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useMoney } from "@hooks/useMoney";
import { formatDateWithoutYear, formatIsoDate } from "@utils/dates";

import {
  calculateAmountTicks,
  findNearestPoint,
  scalePoints,
  type PricePoint,
} from "./chartGeometry";

const CHART_HEIGHT = 128;
/** Room for the marker at each edge, and half the height of an amount label. */
const PLOT_INSET = 8;
const AXIS_MAX_FONT_SCALE = 1.25;
const MIN_DAYS_FOR_MIDDLE_LABEL = 14;

type PriceChartProps = { history: PricePoint[]; firstPoint: PricePoint; lastPoint: PricePoint };

/** A line chart of two or more daily prices. Touching or dragging reads out the nearest day. */
export function PriceChart({ history, firstPoint, lastPoint }: PriceChartProps) {
  const { colors } = useTheme();
  const { formatMoney } = useMoney();
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState(1);

  const amounts = history.map(({ amountMinor }) => amountMinor);
  const ticks = calculateAmountTicks(amounts);
  const points = scalePoints(history, ticks);
  const selectedPoint = findNearestPoint(points, touchedX);

  const plotWidth = Math.max(width - 2 * PLOT_INSET, 1);
  const projectX = (x: number) => PLOT_INSET + x * plotWidth;
  const projectY = (y: number) => PLOT_INSET + y * (CHART_HEIGHT - 2 * PLOT_INSET);
  const linePoints = points.map(({ x, y }) => `${projectX(x)},${projectY(y)}`).join(" ");
  const marker = { x: projectX(selectedPoint.x), y: projectY(selectedPoint.y) };

  const formatPoint = ({ date, amountMinor }: PricePoint) =>
    `${formatMoney(amountMinor)} on ${formatDateWithoutYear(date)}`;
  const description =
    `Price chart. From ${formatPoint(firstPoint)} to ${formatPoint(lastPoint)}. ` +
    `Lowest ${formatMoney(Math.min(...amounts))}, highest ${formatMoney(Math.max(...amounts))}.`;

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    setTouchedX((nativeEvent.locationX - PLOT_INSET) / plotWidth);
  }

  return (
    <View style={styles.chart}>
      <AppText variant="caption" weight="semibold" color="primary">
        {formatPoint(selectedPoint)}
      </AppText>
      <View style={styles.axes}>
        <View style={styles.plotColumn}>
          <View
            accessible
            role="img"
            aria-label={description}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderStart={handleTouch}
            onResponderMove={handleTouch}
            style={styles.plot}
          >
            <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
              {ticks.map((tick, index) => {
                const y = projectY(index / (ticks.length - 1));
                return <Line key={tick} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
              })}
              <Polygon
                points={`${projectX(0)},${projectY(1)} ${linePoints} ${projectX(1)},${projectY(1)}`}
                fill={colors.primary}
                fillOpacity={0.09}
              />
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={marker.y}
                y2={projectY(1)}
                stroke={colors.primary}
                strokeDasharray="2 3"
              />
              <Polyline
                points={linePoints}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2.5}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
              <Circle
                cx={marker.x}
                cy={marker.y}
                r={5.5}
                fill={colors.primary}
                stroke={colors.card}
                strokeWidth={2}
              />
            </Svg>
          </View>
          <View aria-hidden style={styles.dateAxis}>
            {listAxisDates(firstPoint.date, lastPoint.date).map((date) => (
              <AxisLabel key={date}>{formatDateWithoutYear(date)}</AxisLabel>
            ))}
          </View>
        </View>
        <View aria-hidden style={styles.amountAxis}>
          {ticks.map((tick) => (
            <AxisLabel key={tick}>{formatMoney(tick, { omitZeroFraction: true })}</AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
}

/** Returns both ends, and the middle day if the range is long enough for it to sit in the middle. */
function listAxisDates(firstDate: string, lastDate: string): string[] {
  const dayCount = differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
  if (dayCount < MIN_DAYS_FOR_MIDDLE_LABEL) return [firstDate, lastDate];
  const middleDate = formatIsoDate(addDays(parseISO(firstDate), Math.round(dayCount / 2)));
  return [firstDate, middleDate, lastDate];
}

function AxisLabel(props: AppTextProps) {
  return (
    <AppText
      {...props}
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
    />
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  axes: { flexDirection: "row", gap: spacing.sm },
  plotColumn: { flex: 1 },
  plot: { height: CHART_HEIGHT },
  drawing: { position: "absolute", pointerEvents: "none" },
  dateAxis: { flexDirection: "row", justifyContent: "space-between" },
  amountAxis: { height: CHART_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
});
