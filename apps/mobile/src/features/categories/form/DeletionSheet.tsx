import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../../ui/ConfirmSheet";

export interface DeletionSheetProps {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  /** Runs the mutation. The sheet stays open when it fails. */
  onConfirm: () => Promise<{ error?: unknown }>;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeletionSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onDeleted,
  onClose,
}: DeletionSheetProps): ReactNode {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    const { error } = await onConfirm();
    if (error) return;
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      title={title}
      message={message}
      actions={[
        { variant: "danger", label: confirmLabel ?? t("common.delete"), onPress: confirmDeletion },
      ]}
      onClose={onClose}
    />
  );
}
