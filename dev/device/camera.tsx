import { useEffect, useEffectEvent, useSyncExternalStore } from "react";

import type { Camera, CameraPreviewProps, ScannedCode } from "@device/types";

import { CameraScene } from "./CameraScene";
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

    return <CameraScene isLit={isTorchOn} />;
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
