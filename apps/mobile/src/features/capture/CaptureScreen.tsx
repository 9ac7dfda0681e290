import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TabScreenProps } from "../../navigation/routes";
import { IconButton } from "../../ui/IconButton";
import { Screen } from "../../ui/Screen";
import { CaptureView } from "./CaptureView";

export function CaptureScreen({ navigation }: TabScreenProps<"Capture">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t("common.tabs.Capture")}
      actions={
        <IconButton
          icon={FilmStripIcon}
          label={t("negatives.title")}
          onPress={() => navigation.navigate("NegativeList")}
        />
      }
    >
      <CaptureView
        onNegativeCreated={(negativeId) =>
          navigation.navigate("NegativeForm", { negativeId, isNewShot: true })
        }
      />
    </Screen>
  );
}
