import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { BlurTargetView } from "expo-blur";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { createContext, type ReactNode, use, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "../services/useRequiredContext";
import { IconButton } from "./IconButton";
import { HEADER_ROW_HEIGHT, ScreenHeader } from "./ScreenHeader";
import { createThemedStyles } from "./theme";

interface ScreenProps {
  title: string;
  /** A pushed screen shows a back arrow, or a cross for a form. A tab shows neither. */
  dismissIcon?: "back" | "close";
  actions?: ReactNode;
  /** Fills the screen and extends under the header. A `ScreenFooter` goes last. */
  children: ReactNode;
}

interface ScreenLayout {
  /** The height that the header covers. */
  topInset: number;
  /** The height that the home indicator or the raised tab button covers. */
  bottomInset: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** How far the Capture button extends above the tab bar. */
export const RAISED_TAB_OVERHANG = 24;

const ScreenLayoutContext = createContext<ScreenLayout | null>(null);

export function useScreenLayout(): ScreenLayout {
  return useRequiredContext(ScreenLayoutContext, "Screen");
}

export function Screen({ title, dismissIcon = "back", actions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const blurTarget = useRef<View>(null);
  const scrollOffset = useSharedValue(0);

  const layout: ScreenLayout = {
    topInset: insets.top + HEADER_ROW_HEIGHT,
    bottomInset: isTab ? RAISED_TAB_OVERHANG : insets.bottom,
    onScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
  };

  function dismissScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const leadingButton = !isTab && (
    <IconButton
      icon={dismissIcon === "back" ? CaretLeftIcon : XIcon}
      label={t(`common.${dismissIcon}`)}
      onPress={dismissScreen}
    />
  );

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={title}
        leadingButton={leadingButton}
        actions={actions}
        scrollOffset={scrollOffset}
        blurTarget={blurTarget}
      />
      <BlurTargetView ref={blurTarget} style={styles.screen}>
        <ScreenLayoutContext value={layout}>{children}</ScreenLayoutContext>
      </BlurTargetView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
