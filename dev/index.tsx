import "expo";

import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { createRoot } from "react-dom/client";

import { Workbench } from "./controls/Workbench";
import { createPreview } from "./preview/createPreview";
import { installFontScaling } from "./preview/fontScale";

async function startPhone(container: HTMLElement) {
  installFontScaling();
  // A phone has the icon font in its bundle, so it must not depend on the network later.
  await MaterialCommunityIcons.loadFont();
  window.preview = createPreview(container);
  window.frameElement?.dispatchEvent(new Event("phoneready"));
}

const container = document.getElementById("root");
if (!container) {
  throw new Error("index.html has no #root element");
}

// The workbench loads this same page in a phone-sized frame, which gives the app a phone's window.
if (window.frameElement || window.isPhoneOnly) {
  void startPhone(container);
} else {
  createRoot(container).render(<Workbench />);
}
