import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { ProgressBar } from "./ProgressBar";
import { TextButton } from "./TextButton";
import { useTheme } from "./theme";
import { FIXED_COLORS, RADIUS } from "./tokens";

export interface TaskProgress {
  /** From 0 to 1. */
  ratio: number;
  text: string;
}

interface ProgressOverlayViewProps {
  title: string;
  progress: TaskProgress | null;
  /** False hides the progress and the Cancel button. */
  isCancellable: boolean;
  isCancelling: boolean;
  onCancel: () => void;
}

export function ProgressOverlayView({
  title,
  progress,
  isCancellable,
  isCancelling,
  onCancel,
}: ProgressOverlayViewProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const progressText = isCancelling ? t("common.stopping") : progress?.text;
  return (
    <Spinner visible overlayColor={FIXED_COLORS.scrim}>
      <View style={styles.backdrop}>
        <Card style={styles.card}>
          <ActivityIndicator size="large" color={palette.accentText} />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          {isCancellable && (
            <>
              <ProgressBar ratio={progress?.ratio ?? 0} />
              <AppText variant="caption" color="secondaryText" isCentered>
                {progressText ?? t("common.loading")}
              </AppText>
              <TextButton
                label={t("common.cancel")}
                onPress={onCancel}
                style={styles.cancelButton}
              />
            </>
          )}
        </Card>
      </View>
    </Spinner>
  );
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
