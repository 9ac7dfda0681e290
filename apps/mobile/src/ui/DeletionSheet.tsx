import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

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
  const [isDeleting, setIsDeleting] = useState(false);
  const label = isDeleting ? t("common.deleting") : (confirmLabel ?? t("common.delete"));

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    const { error } = await onConfirm();
    setIsDeleting(false);
    if (error) return;
    onClose();
    onDeleted?.();
  }

  // A large category takes seconds to delete, and the deletion cannot be cancelled.
  function cancelDeletion(): void {
    if (!isDeleting) onClose();
  }

  return (
    <ConfirmSheet
      title={title}
      message={message}
      actions={[{ variant: "danger", label, onPress: confirmDeletion }]}
      onClose={cancelDeletion}
    />
  );
}
