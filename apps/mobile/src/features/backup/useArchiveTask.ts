import type { ArchiveControls } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDevice } from "../../services/DeviceContext";
import { useProgressOverlay } from "../../ui/useProgressOverlay";

export interface ArchiveTask {
  /** Render this in the screen. */
  overlay: ReactNode;
  runTask: <Result>(
    title: string,
    task: (controls: ArchiveControls) => Promise<Result>,
    options?: { isCancellable: boolean },
  ) => Promise<Result>;
}

/** Runs a long task behind the progress overlay, with the screen kept awake. */
export function useArchiveTask(): ArchiveTask {
  const { t } = useTranslation();
  const { backupDevice, reportError } = useDevice();
  const { overlay, runWithProgress } = useProgressOverlay();

  function setKeepAwake(isEnabled: boolean): void {
    backupDevice.setKeepAwake(isEnabled).catch(reportError);
  }

  const runTask: ArchiveTask["runTask"] = (title, task, options) => {
    setKeepAwake(true);
    return runWithProgress(
      title,
      ({ signal, reportProgress }) =>
        task({
          signal,
          onProgress({ phase, percent }) {
            const text = t(`backup.progress.${phase}`, { percent });
            reportProgress({ ratio: percent / 100, text });
          },
        }),
      options,
    ).finally(() => setKeepAwake(false));
  };

  return { overlay, runTask };
}
