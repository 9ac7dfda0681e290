import type { SightingDraft } from "@oftmet/domain";
import type { SightingFilter } from "@oftmet/use-cases";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Collection: undefined;
  /** `profileId` shows that profile's trail, and `placeId` opens that place's pager. */
  Map: { profileId?: string; placeId?: string } | undefined;
  Capture: undefined;
  Timeline: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  About: undefined;
  Acknowledgements: undefined;
  Backup: undefined;
  BoxCompletion: { categoryId: string };
  /** The camera above another screen, with initial form values. */
  Camera: { draft: Partial<SightingDraft> };
  /** Without `categoryId` it creates a category. */
  CategoryEditor: { categoryId?: string };
  CategoryList: undefined;
  DataDeletion: undefined;
  /** Without `fieldId` it creates a field. */
  FieldEditor: { categoryId: string; fieldId?: string };
  MaskEditor: { sightingId: string };
  /** Closing the form of a new shot asks whether to keep the negative. */
  NegativeForm: { negativeId: string; isNewShot: boolean };
  NegativeList: undefined;
  Privacy: undefined;
  ProfileDetail: { profileId: string };
  ProfileList: { categoryId: string };
  ProfileMerge: { profileId: string };
  ProfileSettings: { profileId: string };
  Search: undefined;
  Share: { sightingId: string };
  SightingDetail: { sightingId: string };
  SightingEditor: { sightingId: string };
  /** `slot` adds the first date and the sighting count of that box slot. */
  SightingList: {
    title: string;
    slot?: { categoryId: string; optionId: string };
    filter: SightingFilter;
  };
  Sticker: { sightingId: string };
  ThemeEditor: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;
