import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Camera, type CameraRef } from "react-native-vision-camera";
import { useBarcodeScannerOutput } from "react-native-vision-camera-barcode-scanner";

import type { CameraPreviewProps } from "../types";
import { convertBarcodes } from "./barcodes";

export function CameraPreview(props: CameraPreviewProps) {
  const { isActive, isTorchOn, symbologies, onFrame, onStart, onUnavailable } = props;
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: symbologies,
    onBarcodeScanned: (barcodes) => onFrame(convertBarcodes(barcodes, symbologies)),
    // A frame that fails to decode counts as an empty one; the next follows in milliseconds.
    onError: () => onFrame([]),
  });

  // The `torchMode` prop would send a call that a stopping session cancels to `onError`,
  // where it could not be told from a failure of the camera.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? "on" : "off").catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  function handleStart() {
    setIsRunning(true);
    onStart({ hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false });
  }

  function handleError(error: Error) {
    console.warn(error);
    // Android closes the camera with an error when the app loses it in the background.
    if (isActive) onUnavailable();
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={isActive}
      outputs={[scannerOutput]}
      resizeMode="cover"
      onStarted={handleStart}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
      style={StyleSheet.absoluteFill}
    />
  );
}
