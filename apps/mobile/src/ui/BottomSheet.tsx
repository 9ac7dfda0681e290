import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { PressTarget } from "./PressTarget";
import { createThemedStyles } from "./theme";
import { FIXED_COLORS, RADIUS, SCREEN_PADDING } from "./tokens";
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
  const styles = useStyles();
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
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(TRANSITION_MS)}
          exiting={SlideOutDown.duration(TRANSITION_MS)}
          style={[
            styles.sheet,
            hasList && styles.listSheet,
            { paddingBottom: Math.max(insets.bottom, SCREEN_PADDING) },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={XIcon} size={22} label={t("common.close")} onPress={onClose} />
          </View>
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
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  container: { flex: 1, justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: palette.background,
  },
  listSheet: { height: 620 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
    paddingTop: 12,
    paddingBottom: 4,
  },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  listContent: { flex: 1 },
  footer: { gap: 8, paddingTop: 16, paddingHorizontal: SCREEN_PADDING },
}));
