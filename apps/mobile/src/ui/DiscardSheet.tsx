import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("common.discardTitle")}
      message={t("common.discardMessage")}
      actions={[{ variant: "danger", label: t("common.discard"), onPress: onDiscard }]}
      onClose={onClose}
    />
  );
}
