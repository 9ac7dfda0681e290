import { delay, throttle } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { ProgressOverlayView, type TaskProgress } from "./ProgressOverlayView";

interface TaskControls {
  /** Aborts when the user presses Cancel. */
  signal: AbortSignal;
  reportProgress: (progress: TaskProgress) => void;
}

interface ProgressOverlay {
  /** Render this in the screen. */
  overlay: ReactNode;
  /** Resolves after the overlay has closed, so that a share sheet or a picker can follow. */
  runWithProgress: <Result>(
    title: string,
    task: (controls: TaskControls) => Promise<Result>,
    options?: { isCancellable: boolean },
  ) => Promise<Result>;
}

interface ActiveTask {
  title: string;
  /** Null for a task that cannot be cancelled, which shows no progress either. */
  controller: AbortController | null;
}

const PROGRESS_INTERVAL_MS = 100;
/** iOS drops a presentation that starts while a modal is opening or closing. */
const MODAL_TRANSITION_MS = 350;

/** Blocks the screen during a long task, with its progress and a Cancel button. */
export function useProgressOverlay(): ProgressOverlay {
  const [activeTask, setActiveTask] = useState<ActiveTask | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const [progress, setProgress] = useState<TaskProgress | null>(null);

  const runWithProgress: ProgressOverlay["runWithProgress"] = (title, task, options) => {
    const controller = new AbortController();
    const reportProgress = throttle(setProgress, PROGRESS_INTERVAL_MS);
    const openingTransition = delay(MODAL_TRANSITION_MS);
    setProgress(null);
    setIsCancelling(false);
    setActiveTask({ title, controller: options?.isCancellable === false ? null : controller });
    return task({ signal: controller.signal, reportProgress }).finally(async () => {
      await openingTransition;
      setActiveTask(null);
      await delay(MODAL_TRANSITION_MS);
    });
  };

  function cancelTask(): void {
    activeTask?.controller?.abort();
    setIsCancelling(true);
  }

  const overlay = activeTask && (
    <ProgressOverlayView
      title={activeTask.title}
      progress={progress}
      isCancellable={activeTask.controller !== null}
      isCancelling={isCancelling}
      onCancel={cancelTask}
    />
  );

  return { overlay, runWithProgress };
}
