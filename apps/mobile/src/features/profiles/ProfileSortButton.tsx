import { type Preferences, PROFILE_SORT_ORDERS } from "@oftmet/domain";
import { SortAscendingIcon } from "phosphor-react-native/src/icons/SortAscending";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from "../../store/settingsEndpoints";
import { BottomSheet } from "../../ui/BottomSheet";
import { RowGroup } from "../../ui/Card";
import { ChoiceRow } from "../../ui/ChoiceRow";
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
        <BottomSheet title={t("profiles.sort")} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {PROFILE_SORT_ORDERS.map((sortOrder) => (
              <ChoiceRow
                key={sortOrder}
                role="radio"
                label={t(`profiles.sortOrders.${sortOrder}`)}
                isChecked={sortOrder === preferences?.profileSortOrder}
                onPress={() => selectSortOrder(sortOrder)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
