import { useEffect, useEffectEvent, useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import type { Camera, CameraPreviewProps, ScannedCode } from "@device/types";

import type { PhoneStore } from "./phoneState";

export function createCameraStandIn({ getState, setState, subscribe }: PhoneStore) {
  const frameListeners = new Set<(codes: ScannedCode[]) => void>();

  function Preview(props: CameraPreviewProps) {
    const { isActive, isTorchOn, symbologies, onFrame, onStart, onUnavailable } = props;
    const hasCamera = useSyncExternalStore(subscribe, () => getState().hasCamera);
    const reportStart = useEffectEvent(() => onStart({ hasTorch: getState().hasTorch }));
    const reportUnavailable = useEffectEvent(onUnavailable);
    const reportFrame = useEffectEvent((codes: ScannedCode[]) =>
      onFrame(codes.filter(({ symbology }) => symbologies.includes(symbology))),
    );

    useEffect(() => {
      if (!hasCamera) {
        reportUnavailable();
        return;
      }
      if (!isActive) {
        return;
      }
      const listener = (codes: ScannedCode[]) => reportFrame(codes);
      frameListeners.add(listener);
      setState({ isCameraActive: true });
      reportStart();
      return () => {
        frameListeners.delete(listener);
        // As on a phone, stopping the session turns the torch off, and restarting leaves it off.
        setState({ isCameraActive: frameListeners.size > 0, isTorchOn: false });
      };
    }, [hasCamera, isActive]);

    useEffect(() => setState({ isTorchOn }), [isTorchOn]);

    return (
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="scene" cx="50%" cy="40%" r="70%">
            <Stop offset={0} stopColor={isTorchOn ? "#8C887A" : "#55544B"} />
            <Stop offset={1} stopColor="#141915" />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scene)" />
      </Svg>
    );
  }

  const camera: Camera = {
    getPermission: () => getState().cameraPermission,
    subscribeToPermission: subscribe,
    requestPermission: async () => setState({ cameraPermission: getState().permissionAnswer }),
    Preview,
  };

  /** Delivers one frame to the active camera, if there is one. */
  function showFrame(codes: ScannedCode[]) {
    frameListeners.forEach((listener) => listener(codes));
  }

  return { camera, showFrame };
}
