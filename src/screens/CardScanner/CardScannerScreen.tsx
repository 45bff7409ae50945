import { Button } from "@components/buttons/Button";
import { useToast } from "@components/feedback/ToastProvider";
import { ScreenFrame } from "@components/layout/ScreenFrame";
import { CameraAccessNotice } from "@components/scanning/CameraAccessNotice";
import { useCameraStatus } from "@components/scanning/useCameraStatus";
import { usePhotoScan } from "@components/scanning/usePhotoScan";
import { Viewfinder } from "@components/scanning/Viewfinder";
import { useDevice } from "@device/DeviceContext";
import type { ScannedCode, Symbology } from "@device/types";
import type { RootScreenProps } from "@navigation/routes";

import { convertScannedCode } from "./convertScannedCode";

const TITLE = "Scan card";

/** In order of preference: beside a linear barcode, a card's QR code is usually a web link. */
const CARD_SYMBOLOGIES: Symbology[] = [
  "ean-13",
  "code-128",
  "upc-a",
  "ean-8",
  "upc-e",
  "code-39",
  "code-93",
  "itf",
  "codabar",
  "qr-code",
  "data-matrix",
];

const getRank = ({ symbology }: ScannedCode) => CARD_SYMBOLOGIES.indexOf(symbology);

export function CardScannerScreen({ navigation }: RootScreenProps<"CardScanner">) {
  const { haptics } = useDevice();
  const { status, markUnavailable, retryCamera } = useCameraStatus();
  const showToast = useToast();

  function fillInCard(codes: ScannedCode[]) {
    const preferredCode = codes.reduce((best, code) =>
      getRank(code) < getRank(best) ? code : best,
    );
    const { scannedCard, isSameSymbol } = convertScannedCode(preferredCode);
    if (isSameSymbol) {
      haptics.tick();
    } else {
      const message = `Shown as ${scannedCard.format}. Try it at the till before leaving the card at home.`;
      showToast({ message, kind: "info" });
    }
    navigation.popTo("CardEditor", { scannedCard }, { merge: true });
  }

  const scanPhoto = usePhotoScan(CARD_SYMBOLOGIES, fillInCard);

  if (status === "granted") {
    return (
      <Viewfinder
        title={TITLE}
        hint="Point at the barcode on your card"
        symbologies={CARD_SYMBOLOGIES}
        onScan={fillInCard}
        onTypeCode={navigation.goBack}
        onUnavailable={markUnavailable}
      />
    );
  }

  return (
    <ScreenFrame title={TITLE} isScrollable>
      <CameraAccessNotice status={status} subject="your card" onRetry={retryCamera} />
      <Button label="Pick from photos" icon="image-outline" variant="text" onPress={scanPhoto} />
      <Button
        label="Type the number"
        icon="keyboard-outline"
        variant="text"
        onPress={navigation.goBack}
      />
    </ScreenFrame>
  );
}
