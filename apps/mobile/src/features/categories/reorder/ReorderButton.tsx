import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextButton } from "../../../ui/TextButton";
import { ReorderSheet, type ReorderSheetProps } from "./ReorderSheet";

/** Opens a `ReorderSheet`. Renders nothing for fewer than two items. */
export function ReorderButton(sheetProps: Omit<ReorderSheetProps, "onClose">): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (sheetProps.items.length < 2) return null;
  return (
    <>
      <TextButton label={t("categories.reorder.open")} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ReorderSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
