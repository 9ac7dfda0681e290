import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ActionButtonProps } from "./ActionButton";
import { ConfirmSheet } from "./ConfirmSheet";

interface DiscardSheetProps {
  title?: string;
  message?: string;
  discardLabel?: string;
  /** Adds a button that saves the input instead. */
  saveAction?: ActionButtonProps;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({
  title,
  message,
  discardLabel,
  saveAction,
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactNode {
  const { t } = useTranslation();
  const discardAction: ActionButtonProps = {
    variant: "danger",
    label: discardLabel ?? t("common.discard"),
    onPress: onDiscard,
  };
  return (
    <ConfirmSheet
      title={title ?? t("common.discardTitle")}
      message={message ?? t("common.discardMessage")}
      actions={saveAction ? [saveAction, discardAction] : [discardAction]}
      onClose={onClose}
    />
  );
}
