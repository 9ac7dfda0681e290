import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { Icon } from "phosphor-react-native";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { MapTrifoldIcon } from "phosphor-react-native/src/icons/MapTrifold";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { SquaresFourIcon } from "phosphor-react-native/src/icons/SquaresFour";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText } from "../ui/AppText";
import { PressTarget } from "../ui/PressTarget";
import { RAISED_TAB_OVERHANG } from "../ui/Screen";
import { createThemedStyles, useTheme } from "../ui/theme";
import { RADIUS } from "../ui/tokens";
import { useToastClearance } from "../ui/useToastClearance";
import type { TabParamList } from "./routes";

const TAB_HEIGHT = 54;

const TAB_ICONS: Record<keyof TabParamList, Icon> = {
  Collection: SquaresFourIcon,
  Map: MapTrifoldIcon,
  Capture: CameraIcon,
  Timeline: ClockIcon,
  Settings: SmileyIcon,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  useToastClearance();
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();

  function selectTab({ key, name }: { key: string; name: string }, isSelected: boolean): void {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      <View style={styles.background} />
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const TabIcon = TAB_ICONS[name];
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? "accentText" : "secondaryText";
        const isRaised = name === "Capture";
        return (
          <PressTarget
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={[styles.tab, isRaised && styles.raisedTab]}
          >
            {isRaised ? (
              <View style={styles.raisedButton}>
                <TabIcon size={26} weight="fill" color={palette.textOnAccent} />
              </View>
            ) : (
              <TabIcon size={24} weight={isSelected ? "fill" : "regular"} color={palette[color]} />
            )}
            <AppText
              variant={isSelected ? "badge" : "footnote"}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </AppText>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // The bar's frame includes the raised button, so that all of the button receives touches.
  bar: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginTop: -RAISED_TAB_OVERHANG,
    pointerEvents: "box-none",
  },
  background: {
    position: "absolute",
    top: RAISED_TAB_OVERHANG,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.bar,
  },
  tab: {
    flex: 1,
    height: TAB_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 3,
    paddingBottom: 2,
  },
  raisedTab: { height: TAB_HEIGHT + RAISED_TAB_OVERHANG, gap: 0 },
  raisedButton: {
    width: 62,
    height: 62,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: palette.bar,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
}));
