import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { xor } from "es-toolkit";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import type { StackScreenProps } from "../../navigation/routes";
import { useGetPreferencesQuery } from "../../store/settingsEndpoints";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { useGetCategoryDefinitionQuery } from "../categories/categoryEndpoints";
import { useListCategoryOverviewsQuery } from "../collection/collectionEndpoints";
import { ProfileGrid } from "./ProfileGrid";
import { ProfileSortButton } from "./ProfileSortButton";
import { RepeatSightingFooter } from "./RepeatSightingFooter";

export function ProfileListScreen({ route }: StackScreenProps<"ProfileList">): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { categoryId } = route.params;
  const definitionQuery = useGetCategoryDefinitionQuery(categoryId);
  const preferencesQuery = useGetPreferencesQuery();
  const { data: overviews } = useListCategoryOverviewsQuery();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const isSelecting = selectedIds !== null;
  const hasProfiles = overviews?.some(
    ({ id, profileCount }) => id === categoryId && profileCount > 0,
  );
  const categoryName = definitionQuery.data ? formatName(definitionQuery.data.category) : "";

  // The header's cross and Android's back button end the selection instead of closing the screen.
  usePreventRemove(useIsFocused() && isSelecting, () => setSelectedIds(null));

  return (
    <Screen
      title={isSelecting ? t("profiles.repeat.selectionTitle") : categoryName}
      dismissIcon={isSelecting ? "close" : "back"}
      actions={
        hasProfiles &&
        !isSelecting && (
          <>
            <IconButton
              icon={CheckCircleIcon}
              label={t("profiles.repeat.select")}
              onPress={() => setSelectedIds([])}
            />
            <ProfileSortButton />
          </>
        )
      }
    >
      <QueryView query={definitionQuery}>
        {(definition) => (
          <>
            <QueryView query={preferencesQuery}>
              {({ profileSortOrder }) => (
                <ProfileGrid
                  key={profileSortOrder}
                  category={definition.category}
                  sortOrder={profileSortOrder}
                  selectedIds={selectedIds}
                  onToggle={(profileId) => setSelectedIds((ids) => xor(ids ?? [], [profileId]))}
                />
              )}
            </QueryView>
            {isSelecting && (
              <RepeatSightingFooter
                definition={definition}
                profileIds={selectedIds}
                onSaved={() => setSelectedIds(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
