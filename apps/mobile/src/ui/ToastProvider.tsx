import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastView } from "./ToastView";
import { SCREEN_PADDING } from "./tokens";
import { useIsLargeText } from "./useIsLargeText";
import { type Toast, ToastContext } from "./useToast";
import { BottomBarCountContext } from "./useToastClearance";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar's raised button and a `ScreenFooter`. */
const BOTTOM_BAR_CLEARANCE = 88;
/** Clears a `ScreenFooter` whose button has two lines. */
const LARGE_TEXT_BOTTOM_BAR_CLEARANCE = 128;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const [toast, setToast] = useState<Toast | null>(null);
  const [bottomBarCount, setBottomBarCount] = useState(0);
  const barClearance = isLargeText ? LARGE_TEXT_BOTTOM_BAR_CLEARANCE : BOTTOM_BAR_CLEARANCE;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      toast.kind === "celebration" ? `${toast.title}\n${toast.message}` : toast.message,
    );
    const durationMs =
      toast.action || toast.kind === "error" ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <BottomBarCountContext value={setBottomBarCount}>{children}</BottomBarCountContext>
      <KeyboardStickyView
        pointerEvents="box-none"
        offset={{ opened: insets.bottom }}
        style={[
          styles.container,
          { bottom: insets.bottom + (bottomBarCount > 0 ? barClearance : 12) },
        ]}
      >
        {toast && <ToastView key={toast.message} toast={toast} onDismiss={() => setToast(null)} />}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: SCREEN_PADDING, right: SCREEN_PADDING },
});
