import { ScissorsIcon } from "phosphor-react-native/src/icons/Scissors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyListView } from "../../ui/EmptyListView";
import { ScreenScrollView } from "../../ui/ScreenScrollView";

export function NoPhotoView(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyListView
        icon={ScissorsIcon}
        title={t("stickers.noPhotoTitle")}
        message={t("stickers.noPhotoMessage")}
      />
    </ScreenScrollView>
  );
}
