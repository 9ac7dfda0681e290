import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { CaptureScreen } from "../features/capture/CaptureScreen";
import { CollectionScreen } from "../features/collection/CollectionScreen";
import { MapScreen } from "../features/map/MapScreen";
import { SettingsMenuScreen } from "../features/settings/SettingsMenuScreen";
import { TimelineScreen } from "../features/timeline/TimelineScreen";
import type { TabParamList } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Capture" component={CaptureScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Settings" component={SettingsMenuScreen} />
    </Tab.Navigator>
  );
}
