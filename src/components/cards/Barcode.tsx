import { PixelRatio, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { fixedColors } from "@constants/theme";
import { buildBarcodePath, fitModuleSize, type BarcodeSymbol } from "@utils/barcodes";

/** Wider bars would not fit the field of view of a handheld scanner. */
const MAX_BAR_MODULE_SIZE = 4;

type BarcodeProps = {
  symbol: BarcodeSymbol;
  /** The accessible name. */
  label: string;
  /** The space along the symbol's rows, quiet zone included. */
  maxLength: number;
  /** The space across the rows: the height of the bars, or the largest side of a QR code. */
  maxThickness: number;
  isLengthwise?: boolean;
};

/** Draws `symbol` black on white in both themes, and under the system's colour inversion. */
export function Barcode(props: BarcodeProps) {
  const { symbol, label, maxLength, maxThickness, isLengthwise = false } = props;
  const { rows, moduleCount } = symbol;
  const isLinear = rows.length === 1;
  const lengthLimit = isLinear ? moduleCount * MAX_BAR_MODULE_SIZE : maxThickness;
  const moduleSize = fitModuleSize(symbol, Math.min(maxLength, lengthLimit), PixelRatio.get());
  const length = moduleSize * moduleCount;
  const thickness = isLinear ? maxThickness : length;
  const [width, height] = isLengthwise ? [thickness, length] : [length, thickness];
  const scale = isLengthwise
    ? `${thickness / rows.length} ${moduleSize}`
    : `${moduleSize} ${thickness / rows.length}`;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={{ width, height, backgroundColor: fixedColors.white }}
    >
      {/* A view box would stretch to the view's size, which Svg truncates to whole points. */}
      <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
        <Path
          d={buildBarcodePath(symbol, isLengthwise)}
          transform={`scale(${scale})`}
          fill={fixedColors.black}
        />
      </Svg>
    </View>
  );
}
