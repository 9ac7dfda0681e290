import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { AppText } from "./AppText";
import { PressTarget } from "./PressTarget";
import { Seal } from "./Seal";
import { FIXED_COLORS, MIN_TARGET_SIZE, RADIUS, SHADOWS } from "./tokens";
import type { Toast } from "./useToast";

export function ToastView({
  toast,
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}): ReactNode {
  const { action } = toast;
  const StatusIcon = toast.kind === "error" ? WarningCircleIcon : CheckCircleIcon;

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      exiting={FadeOut.duration(150)}
      style={[styles.toast, !action && styles.passThrough]}
    >
      {toast.kind === "celebration" ? (
        <Seal icon={toast.icon} size={42} isAnimated />
      ) : (
        <StatusIcon size={24} weight="fill" color={FIXED_COLORS.accentOnDark} />
      )}
      <View accessible role="alert" style={styles.body}>
        {toast.kind === "celebration" && (
          <AppText variant="strongCaption" style={styles.emphasis}>
            {toast.title}
          </AppText>
        )}
        <AppText
          variant={toast.kind === "celebration" ? "name" : "label"}
          numberOfLines={5}
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </View>
      {action && (
        <PressTarget
          label={action.label}
          style={styles.action}
          onPress={() => {
            onDismiss();
            return action.onPress();
          }}
        >
          <AppText variant="link" style={styles.emphasis}>
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: FIXED_COLORS.darkOutline,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.darkSurface,
    boxShadow: SHADOWS.floating,
  },
  passThrough: { pointerEvents: "none" },
  body: { flex: 1, paddingVertical: 12 },
  emphasis: { color: FIXED_COLORS.seal },
  message: { color: FIXED_COLORS.textOnDark },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
