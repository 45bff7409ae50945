import { useState, useSyncExternalStore } from "react";

import type { ScannedCode } from "@device/types";

import type { Preview } from "../preview/createPreview";
import { CheckboxField, PresetButtons, SelectField } from "./fields";
import { FAULT_PRESETS, getCodePresets, getPushPresets, type PresetGtins } from "./presets";

const PERMISSIONS = ["undetermined", "granted", "denied"] as const;
const SYMBOLOGIES = [
  "ean-13",
  "ean-8",
  "upc-a",
  "upc-e",
  "data-matrix",
  "qr-code",
  "code-128",
] as const;

export function PhoneControls({ preview, gtins }: { preview: Preview; gtins: PresetGtins }) {
  const { faults, phone, setFontScale } = preview;
  const state = useSyncExternalStore(phone.subscribe, phone.getState);
  const [code, setCode] = useState<ScannedCode>({ payload: "", symbology: "ean-13" });

  function scanCode(newCode: ScannedCode) {
    setCode(newCode);
    phone.setState({ photoCodes: [newCode] });
    phone.scanCode(newCode.payload, newCode.symbology);
  }

  function selectFault(name: string) {
    faults.clear();
    const fault = FAULT_PRESETS[name];
    if (fault) {
      faults.add(fault);
    }
  }

  return (
    <>
      <form action={() => scanCode(code)}>
        <h2>Show the camera a code</h2>
        <PresetButtons presets={getCodePresets(gtins)} onClick={scanCode} />
        <label>
          Payload
          <input
            value={code.payload}
            onChange={(event) => setCode({ ...code, payload: event.target.value })}
          />
        </label>
        <SelectField
          label="Symbology"
          options={SYMBOLOGIES}
          value={code.symbology}
          onChange={(symbology) => setCode({ ...code, symbology })}
        />
        <button type="submit">Scan</button>
        <p>
          The camera is {state.isCameraActive ? "on" : "off"}. Picked photos hold the last code.
        </p>
      </form>
      <section>
        <h2>Phone</h2>
        <SelectField
          label="Camera permission"
          options={PERMISSIONS}
          value={state.cameraPermission}
          onChange={(cameraPermission) => phone.setState({ cameraPermission })}
        />
        <SelectField
          label="Location permission"
          options={PERMISSIONS}
          value={state.locationPermission}
          onChange={(locationPermission) => phone.setState({ locationPermission })}
        />
        <CheckboxField
          label="Allow when asked"
          isChecked={state.permissionAnswer === "granted"}
          onChange={(isAllowed) =>
            phone.setState({ permissionAnswer: isAllowed ? "granted" : "denied" })
          }
        />
        <CheckboxField
          label="Has a camera"
          isChecked={state.hasCamera}
          onChange={(hasCamera) => phone.setState({ hasCamera })}
        />
        <SelectField
          label="Text size"
          options={["100%", "150%", "200%"]}
          onChange={(size) => setFontScale(parseInt(size, 10) / 100)}
        />
        <SelectField
          label="Web pages"
          options={["loaded", "loading", "failed"]}
          value={state.webPageStatus}
          onChange={(webPageStatus) => phone.setState({ webPageStatus })}
        />
        <SelectField
          label="Network fault"
          options={Object.keys(FAULT_PRESETS)}
          onChange={selectFault}
        />
        <p>
          Brightness: {state.isBrightnessMaximized ? "maximum" : "normal"}. Clipboard:{" "}
          {state.clipboardText ?? "empty"}. Shared: {state.sharedText ?? "nothing"}.
        </p>
      </section>
      <section>
        <h2>Send a push message</h2>
        <PresetButtons presets={getPushPresets(gtins)} onClick={phone.sendPushMessage} />
      </section>
    </>
  );
}
