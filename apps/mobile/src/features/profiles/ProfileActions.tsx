import type { ProfileSummary } from "@oftmet/use-cases";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { PressTarget } from "../../ui/PressTarget";
import { createThemedStyles } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { useRepeatSighting } from "./useRepeatSighting";

export function ProfileActions({ profile }: { profile: ProfileSummary }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const saveRepeatSighting = useRepeatSighting();
  const { id: profileId, categoryId } = profile;

  return (
    <View style={styles.row}>
      <ActionButton
        icon={CameraIcon}
        label={t("profiles.repeat.withPhoto")}
        onPress={() =>
          navigation.navigate("Camera", {
            draft: { categoryId, profile: { kind: "existing", profileId } },
          })
        }
        style={styles.cameraButton}
      />
      <PressTarget
        label={t("profiles.repeat.withoutPhoto")}
        onPress={() => saveRepeatSighting({ categoryId, profileIds: [profileId] })}
        style={styles.repeatButton}
      >
        <AppText variant="button" color="accentText">
          {t("profiles.repeat.withoutPhotoShort")}
        </AppText>
      </PressTarget>
      <ActionButton
        variant="secondary"
        icon={PathIcon}
        label={t("profiles.trail")}
        onPress={() => navigation.popTo("Tabs", { screen: "Map", params: { profileId } })}
        style={styles.trailButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  cameraButton: { flexGrow: 6, paddingHorizontal: 12 },
  repeatButton: {
    flexGrow: 1,
    minWidth: 50,
    minHeight: 50,
    paddingHorizontal: 12,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    backgroundColor: palette.highlight,
  },
  trailButton: { flexGrow: 1, paddingHorizontal: 12 },
}));
