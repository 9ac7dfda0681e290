import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../navigation/routes";
import { Screen } from "../../ui/Screen";
import { CaptureView } from "./CaptureView";

export function CameraScreen({ route, navigation }: StackScreenProps<"Camera">): ReactNode {
  const { t } = useTranslation();
  const { draft } = route.params;

  function openForm(negativeId: string): void {
    // After the user has gone back, `replace` would remove another screen.
    if (navigation.isFocused()) navigation.replace("NegativeForm", { negativeId, isNewShot: true });
  }

  return (
    <Screen title={t(draft.profile ? "profiles.repeat.withPhoto" : "common.tabs.Capture")}>
      <CaptureView draft={draft} onNegativeCreated={openForm} />
    </Screen>
  );
}
