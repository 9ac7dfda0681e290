import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../ui/ConfirmSheet";

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t("categories.form.discardTitle")}
      message={t("categories.form.discardMessage")}
      actions={[{ variant: "danger", label: t("categories.form.discard"), onPress: onDiscard }]}
      onClose={onClose}
    />
  );
}
