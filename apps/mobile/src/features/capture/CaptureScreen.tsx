import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TabScreenProps } from "../../navigation/routes";
import { Screen } from "../../ui/Screen";
import { NegativeListButton } from "../negatives/NegativeListButton";
import { CaptureView } from "./CaptureView";

export function CaptureScreen({ navigation }: TabScreenProps<"Capture">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.tabs.Capture")} actions={<NegativeListButton />}>
      <CaptureView
        onNegativeCreated={(negativeId) =>
          navigation.navigate("NegativeForm", { negativeId, isNewShot: true })
        }
      />
    </Screen>
  );
}
