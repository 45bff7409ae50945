import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { registerRootComponent } from "expo";

import { Workbench } from "./controls/Workbench";
import { preventClippedViewScrolling } from "./preview/clippedViews";
import { createPreview } from "./preview/createPreview";
import { installFontScaling } from "./preview/fontScale";

async function startPhone() {
  installFontScaling();
  preventClippedViewScrolling();
  // A phone has the icon font in its bundle, so it must not depend on the network later.
  await MaterialCommunityIcons.loadFont();
  window.preview = createPreview();
  window.frameElement?.dispatchEvent(new Event("phoneready"));
}

// The workbench loads this same page in a phone-sized frame, which gives the app a phone's window.
if (window.frameElement || window.isPhoneOnly) {
  void startPhone();
} else {
  registerRootComponent(Workbench);
}
