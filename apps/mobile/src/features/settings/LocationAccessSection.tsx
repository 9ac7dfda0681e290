import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../services/DeviceContext";
import type { PermissionStatus } from "../../services/permissions";
import {
  useGetLocationServiceEnabledQuery,
  useRequestPermissionMutation,
} from "../../store/permissionEndpoints";
import { AppText } from "../../ui/AppText";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";

/** Once the system prompt has been answered, only the system settings can change `status`. */
export function LocationAccessSection({ status }: { status: PermissionStatus }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useDevice();
  const [requestPermission] = useRequestPermissionMutation();
  const { data: isServiceEnabled = true } = useGetLocationServiceEnabledQuery();
  return (
    <View style={styles.section}>
      <RowGroup>
        <ListRow
          icon={MapPinIcon}
          label={t("settings.locationAccess.title")}
          value={t(`settings.locationAccess.statuses.${status}`)}
          onPress={
            status === "undetermined" ? () => requestPermission("location") : openSystemSettings
          }
        />
      </RowGroup>
      <AppText
        variant="caption"
        color={isServiceEnabled ? "secondaryText" : "dangerText"}
        style={styles.description}
      >
        {isServiceEnabled
          ? t(`settings.locationAccess.descriptions.${status}`)
          : t("settings.locationAccess.serviceOff")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  description: { paddingHorizontal: 14 },
});
