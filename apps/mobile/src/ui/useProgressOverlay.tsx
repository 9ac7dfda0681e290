import { delay, throttle } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ProgressBar } from "./ProgressBar";
import { TextButton } from "./TextButton";
import { useTheme } from "./theme";
import { FIXED_COLORS, RADIUS } from "./tokens";

interface TaskProgress {
  /** From 0 to 1. */
  ratio: number;
  text: string;
}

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
  const { t } = useTranslation();
  const { palette } = useTheme();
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

  const progressText = isCancelling ? t("backup.stopping") : progress?.text;
  const overlay = activeTask && (
    <Spinner visible overlayColor={FIXED_COLORS.scrim}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <ActivityIndicator size="large" color={palette.accentText} />
          <AppText role="heading" variant="title" isCentered>
            {activeTask.title}
          </AppText>
          {activeTask.controller && (
            <>
              <ProgressBar ratio={progress?.ratio ?? 0} />
              <AppText variant="caption" color="secondaryText" isCentered>
                {progressText ?? t("common.loading")}
              </AppText>
              <TextButton
                label={t("common.cancel")}
                onPress={cancelTask}
                style={styles.cancelButton}
              />
            </>
          )}
        </Card>
      </View>
    </Spinner>
  );

  return { overlay, runWithProgress };
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "center", padding: 40 },
  card: {
    gap: 12,
    paddingHorizontal: 24,
    paddingVertical: 28,
    borderRadius: RADIUS.hero,
  },
  cancelButton: { marginBottom: -16 },
});
