import { type ReactNode, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Overlay } from "./Overlay";
import { PressTarget } from "./PressTarget";
import { SheetFrame } from "./SheetFrame";
import { FIXED_COLORS, SCREEN_PADDING } from "./tokens";
import { useToastClearance } from "./useToastClearance";

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** For content with its own list: the sheet takes a fixed height and does not scroll itself. */
  hasList?: boolean;
  /** Stays visible below the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

const TRANSITION_MS = 220;

/** Open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  hasList = false,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  useToastClearance();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay onClose={onClose}>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <PressTarget
          label={t("common.close")}
          onPress={onClose}
          dimsOnPress={false}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 12 }]}
      >
        <Animated.View
          entering={SlideInDown.duration(TRANSITION_MS)}
          exiting={SlideOutDown.duration(TRANSITION_MS)}
          style={styles.transition}
        >
          <SheetFrame title={title} onClose={onClose} style={hasList && styles.listSheet}>
            {hasList ? (
              <View style={[styles.content, styles.listContent]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </SheetFrame>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  container: { flex: 1, justifyContent: "flex-end" },
  transition: { flexShrink: 1 },
  listSheet: { height: 620 },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  listContent: { flex: 1 },
  footer: { gap: 8, paddingTop: 16, paddingHorizontal: SCREEN_PADDING },
});
