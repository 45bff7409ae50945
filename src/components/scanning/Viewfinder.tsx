import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ScreenFrame } from "@components/layout/ScreenFrame";
import { palettes, spacing } from "@constants/theme";
import { ColorSchemeOverride } from "@contexts/ThemeContext";
import { useDevice } from "@device/DeviceContext";
import type { ScannedCode, Symbology } from "@device/types";
import { useIsAppActive } from "@hooks/useIsAppActive";

import { AimingFrame } from "./AimingFrame";
import { createFrameFilter } from "./createFrameFilter";
import { EdgeScrim } from "./EdgeScrim";
import { usePhotoScan } from "./usePhotoScan";
import { ViewfinderButton } from "./ViewfinderButton";

type ViewfinderProps = PropsWithChildren<{
  title: string;
  /** One `IconButton` for the title bar. */
  action?: ReactNode;
  hint: string;
  /** Must be a module constant: a new array reconfigures the camera session. */
  symbologies: Symbology[];
  /** Ignores the camera's frames, for example while a sheet covers it. */
  isPaused?: boolean;
  /** Receives the codes of a photo, or the live codes that have just come into view. Never empty. */
  onScan: (codes: ScannedCode[]) => void;
  onTypeCode: () => void;
  onUnavailable: () => void;
}>;

/** A whole screen: the live camera with its frame and controls. `children` go below the controls. */
export function Viewfinder(props: ViewfinderProps) {
  const { title, action, hint, symbologies, isPaused, onScan, onTypeCode, children } = props;
  const { camera } = useDevice();
  const navigation = useNavigation();
  const scanPhoto = usePhotoScan(symbologies, onScan);
  const [filterFrame] = useState(createFrameFilter);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const isFocused = useIsFocused();
  const isActive = useIsAppActive() && isFocused;
  // Stopping the camera turns the torch off, so the button must not stay on.
  if (isTorchOn && !isActive) setIsTorchOn(false);

  function handleFrame(codes: ScannedCode[]) {
    const newCodes = filterFrame(codes);
    // Frames keep arriving between a navigation and the render that stops the camera.
    if (newCodes.length > 0 && !isPaused && navigation.isFocused()) onScan(newCodes);
  }

  return (
    <ColorSchemeOverride scheme="dark">
      <View style={styles.screen}>
        <camera.Preview
          isActive={isActive}
          isTorchOn={isTorchOn}
          symbologies={symbologies}
          onFrame={handleFrame}
          onStart={(capabilities) => setHasTorch(capabilities.hasTorch)}
          onUnavailable={props.onUnavailable}
        />
        <EdgeScrim />
        <ScreenFrame title={title} action={action} backgroundColor="transparent">
          <View style={styles.content}>
            <AimingFrame hint={hint} />
            <View style={styles.controls}>
              <ViewfinderButton icon="image-outline" label="Photos" onPress={scanPhoto} />
              {hasTorch && (
                <ViewfinderButton
                  icon="flashlight"
                  label="Torch"
                  isOn={isTorchOn}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              )}
              <ViewfinderButton icon="keyboard-outline" label="Type code" onPress={onTypeCode} />
            </View>
            {children}
          </View>
        </ScreenFrame>
      </View>
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  content: { flex: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  controls: { flexDirection: "row", justifyContent: "center" },
});
