import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { MapBanner } from "./MapBanner";

/** `onClearFilters` is null when no filter is set. */
export function EmptyMapBanner({
  onClearFilters,
}: {
  onClearFilters: (() => void) | null;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return onClearFilters ? (
    <MapBanner
      icon={MapPinIcon}
      title={t("map.filteredEmptyTitle")}
      message={t("map.filteredEmptyMessage")}
      action={{ label: t("map.clearFilters"), onPress: onClearFilters }}
    />
  ) : (
    <MapBanner
      icon={MapPinIcon}
      title={t("map.emptyTitle")}
      message={t("map.emptyMessage")}
      action={{
        label: t("map.captureFirst"),
        onPress: () => navigation.navigate("Tabs", { screen: "Capture" }),
      }}
    />
  );
}
