import "./workbench.css";

import { useState } from "react";

import { SAMPLE_GTINS } from "../api/sampleProducts";
import type { LaunchOptions, Preview } from "../preview/createPreview";
import { CheckboxField, PresetButtons, SelectField } from "./fields";
import { PhoneControls } from "./PhoneControls";
import { DEMO_GTINS } from "./presets";

const BACKEND_KEY = "workbench:backend";
const DEFAULT_BACKEND = "Dev server";
const BACKENDS: Record<string, LaunchOptions> = {
  [DEFAULT_BACKEND]: { apiUrl: process.env.EXPO_PUBLIC_API_URL ?? "http://127.0.0.1:8000" },
  "In-memory API, guest": {},
  "In-memory API, member": { account: "member" },
  "In-memory API, moderator": { account: "moderator" },
};

/** The phone in a frame, with the controls that stand in for the world around it. */
export function Workbench() {
  const backend = sessionStorage.getItem(BACKEND_KEY) ?? DEFAULT_BACKEND;
  const [preview, setPreview] = useState<Preview>();
  const [isDark, setIsDark] = useState(false);
  const [isSmall, setIsSmall] = useState(false);

  function attachFrame(frame: HTMLIFrameElement) {
    async function launchApp() {
      const framePreview = frame.contentWindow?.preview;
      await framePreview?.launchApp(BACKENDS[backend] ?? {});
      setPreview(framePreview);
    }
    frame.addEventListener("phoneready", launchApp);
    return () => frame.removeEventListener("phoneready", launchApp);
  }

  function reinstallApp() {
    localStorage.clear();
    location.reload();
  }

  function selectBackend(name: string) {
    sessionStorage.setItem(BACKEND_KEY, name);
    // One backend's token and cache mean nothing to another.
    reinstallApp();
  }

  return (
    <main className="workbench">
      <iframe
        ref={attachFrame}
        title="Phone"
        src={location.pathname}
        className={isSmall ? "small" : undefined}
        style={{ colorScheme: isDark ? "dark" : "light" }}
      />
      <aside>
        <section>
          <h1>Tillfinch preview</h1>
          <SelectField
            label="Backend"
            options={Object.keys(BACKENDS)}
            value={backend}
            onChange={selectBackend}
          />
          <CheckboxField label="Dark mode" isChecked={isDark} onChange={setIsDark} />
          <CheckboxField label="Small phone" isChecked={isSmall} onChange={setIsSmall} />
          <PresetButtons
            presets={{ "Restart app": () => location.reload(), "Reinstall app": reinstallApp }}
            onClick={(runAction) => runAction()}
          />
        </section>
        {preview && (
          <PhoneControls
            preview={preview}
            gtins={backend === DEFAULT_BACKEND ? DEMO_GTINS : SAMPLE_GTINS}
          />
        )}
      </aside>
    </main>
  );
}
