import { type Preferences, PROFILE_SORT_ORDERS } from "@oftmet/domain";
import { SortAscendingIcon } from "phosphor-react-native/src/icons/SortAscending";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from "../../store/settingsEndpoints";
import { ChoiceSheet } from "../../ui/ChoiceSheet";
import { IconButton } from "../../ui/IconButton";

export function ProfileSortButton(): ReactNode {
  const { t } = useTranslation();
  const { data: preferences } = useGetPreferencesQuery();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function selectSortOrder(profileSortOrder: Preferences["profileSortOrder"]): Promise<void> {
    setIsSheetOpen(false);
    await updatePreferences({ profileSortOrder });
  }

  return (
    <>
      <IconButton
        icon={SortAscendingIcon}
        label={t("profiles.sort")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t("profiles.sort")}
          choices={PROFILE_SORT_ORDERS.map((value) => ({
            value,
            label: t(`profiles.sortOrders.${value}`),
          }))}
          selectedValue={preferences?.profileSortOrder}
          onSelect={selectSortOrder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
