import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { BackupScreen } from "../features/backup/BackupScreen";
import { DataDeletionScreen } from "../features/backup/DataDeletionScreen";
import { CameraScreen } from "../features/capture/CameraScreen";
import { CategoryEditorScreen } from "../features/categories/CategoryEditorScreen";
import { CategoryListScreen } from "../features/categories/CategoryListScreen";
import { FieldEditorScreen } from "../features/categories/FieldEditorScreen";
import { BoxCompletionScreen } from "../features/collection/BoxCompletionScreen";
import { NegativeFormScreen } from "../features/negatives/NegativeFormScreen";
import { NegativeListScreen } from "../features/negatives/NegativeListScreen";
import { ProfileDetailScreen } from "../features/profiles/ProfileDetailScreen";
import { ProfileListScreen } from "../features/profiles/ProfileListScreen";
import { ProfileMergeScreen } from "../features/profiles/ProfileMergeScreen";
import { ProfileSettingsScreen } from "../features/profiles/ProfileSettingsScreen";
import { SearchScreen } from "../features/search/SearchScreen";
import { AboutScreen } from "../features/settings/AboutScreen";
import { AcknowledgementsScreen } from "../features/settings/AcknowledgementsScreen";
import { PrivacyScreen } from "../features/settings/PrivacyScreen";
import { ShareScreen } from "../features/sharing/ShareScreen";
import { SightingDetailScreen } from "../features/sightings/SightingDetailScreen";
import { SightingEditorScreen } from "../features/sightings/SightingEditorScreen";
import { SightingListScreen } from "../features/sightings/SightingListScreen";
import { MaskEditorScreen } from "../features/stickers/MaskEditorScreen";
import { StickerScreen } from "../features/stickers/StickerScreen";
import { ThemeEditorScreen } from "../features/theme/ThemeEditorScreen";
import type { StackParamList } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParamList>();

// The back swipe starts only at the edge, so it does not compete with sliders and pagers.
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  fullScreenGestureEnabled: false,
};

const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Acknowledgements" component={AcknowledgementsScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen
        name="BoxCompletion"
        component={BoxCompletionScreen}
        getId={({ params }) => params.categoryId}
      />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
      <Stack.Screen name="CategoryList" component={CategoryListScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      <Stack.Screen name="FieldEditor" component={FieldEditorScreen} />
      <Stack.Screen name="MaskEditor" component={MaskEditorScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="NegativeForm" component={NegativeFormScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="NegativeList" component={NegativeListScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen
        name="ProfileDetail"
        component={ProfileDetailScreen}
        getId={({ params }) => params.profileId}
      />
      <Stack.Screen name="ProfileList" component={ProfileListScreen} />
      <Stack.Screen name="ProfileMerge" component={ProfileMergeScreen} />
      <Stack.Screen name="ProfileSettings" component={ProfileSettingsScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="SightingDetail" component={SightingDetailScreen} />
      <Stack.Screen name="SightingEditor" component={SightingEditorScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="SightingList" component={SightingListScreen} />
      <Stack.Screen name="Sticker" component={StickerScreen} />
      <Stack.Screen
        name="ThemeEditor"
        component={ThemeEditorScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
