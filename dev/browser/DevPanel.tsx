import type { CSSProperties, ReactNode } from "react";
import type { FakeSettings } from "../fakes/fakeEnvironment";
import type { LaunchRequest, PreviewControls } from "./previewControls";

const SETTING_CHOICES = {
  cameraPermission: ["granted", "undetermined", "denied"],
  locationPermission: ["granted", "approximate", "undetermined", "denied"],
  photoLibraryPermission: ["granted", "denied"],
  mediaLocationPermission: ["granted", "denied"],
  promptResponse: ["granted", "denied"],
  camera: ["ready", "error", "throw"],
  locationService: ["on", "off", "hang"],
  geocoder: ["resolve", "null", "reject", "hang"],
  cutout: ["resolve", "reject", "hang"],
  map: ["available", "unavailable"],
  database: ["available", "unavailable"],
  query: ["resolve", "reject", "hang"],
} satisfies { [Key in keyof FakeSettings]?: FakeSettings[Key][] };

const PANEL_STYLE: CSSProperties = { display: "grid", gap: 10, width: 280, font: "13px system-ui" };
const ROW_STYLE: CSSProperties = { display: "flex", justifyContent: "space-between" };

export function DevPanel({ controls }: { controls: PreviewControls }): ReactNode {
  function replaceJournal(journal: LaunchRequest["journal"]): void {
    controls.setLaunchRequest({ journal });
    location.reload();
  }

  async function loadSampleWithPhotos(files: FileList | null): Promise<void> {
    await controls.storeSamplePhotos(Array.from(files ?? []));
    replaceJournal("sample");
  }

  function downloadLastSharedFile(): void {
    const file = controls.outputs.sharedFiles.at(-1);
    if (!file) return;
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([file.bytes as BlobPart], { type: file.mimeType }));
    link.download = file.uri.slice(file.uri.lastIndexOf("/") + 1);
    link.click();
  }

  return (
    <aside style={PANEL_STYLE}>
      <strong>Journal</strong>
      <button onClick={() => replaceJournal("sample")}>Replace with the sample journal</button>
      <button onClick={() => replaceJournal("empty")}>Reset to a fresh install</button>
      <label>
        Sample journal from local photos
        <input
          type="file"
          multiple
          onChange={(event) => void loadSampleWithPhotos(event.target.files)}
        />
      </label>
      <button onClick={downloadLastSharedFile}>Download the last shared file</button>
      <strong>Fakes (map and database apply on reload)</strong>
      {Object.entries(SETTING_CHOICES).map(([key, choices]) => (
        <label key={key} style={ROW_STYLE}>
          {key}
          <select
            defaultValue={controls.settings[key as keyof typeof SETTING_CHOICES]}
            onChange={(event) => controls.updateSettings({ [key]: event.target.value })}
          >
            {choices.map((choice) => (
              <option key={choice}>{choice}</option>
            ))}
          </select>
        </label>
      ))}
    </aside>
  );
}
