import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../navigation/routes";
import { Screen } from "../../ui/Screen";
import { CaptureView } from "./CaptureView";

export function CameraScreen({ route, navigation }: StackScreenProps<"Camera">): ReactNode {
  const { t } = useTranslation();
  const { draft } = route.params;
  return (
    <Screen title={t(draft.profile ? "profiles.metAgain" : "common.tabs.Capture")}>
      <CaptureView
        draft={draft}
        onNegativeCreated={(negativeId) =>
          navigation.replace("NegativeForm", { negativeId, isNewShot: true })
        }
      />
    </Screen>
  );
}
