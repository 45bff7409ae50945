import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

/** The widths of the bars and spaces of an EAN-13, in modules. */
const MODULE_WIDTHS = "11111143211112311233211112311111321132113211321122211231111";

/** What the simulated camera sees: a barcode label in a dim aisle. */
export function CameraScene({ isLit }: { isLit: boolean }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="42%" r="80%">
            <Stop offset={0} stopColor={isLit ? "#96917F" : "#5C5B51"} />
            <Stop offset={1} stopColor="#232B24" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.label}>
        {[...MODULE_WIDTHS].map((width, index) => (
          <View key={index} style={[{ flex: Number(width) }, index % 2 === 0 && styles.bar]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    top: "34%",
    left: "23%",
    width: "54%",
    height: "15%",
    flexDirection: "row",
    padding: "4%",
    borderRadius: 6,
    backgroundColor: "#FFFBF0",
    transform: [{ rotate: "-4deg" }],
  },
  bar: { backgroundColor: "#171714" },
});
