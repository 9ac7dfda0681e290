import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { createThemedStyles } from "./theme";
import { RADIUS, SCREEN_PADDING } from "./tokens";

interface SheetFrameProps {
  title: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;

/** The surface of a `BottomSheet`. Dragging its header down closes it. */
export function SheetFrame({ title, onClose, style, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_PADDING);
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onChange(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) scheduleOnRN(onClose);
      // `onClose` can ask for confirmation and leave the sheet open.
      dragDistance.set(withTiming(0));
    });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.sheet, { paddingBottom }, style, dragStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={XIcon} size={22} label={t("common.close")} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: palette.background,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: RADIUS.round,
    backgroundColor: palette.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_PADDING,
    paddingRight: 6,
    paddingBottom: 4,
  },
  title: { flex: 1, paddingVertical: 8 },
}));
