import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { TextButton } from "../../../ui/TextButton";
import { ReorderSheet, type ReorderSheetProps } from "./ReorderSheet";

interface ReorderButtonProps extends Omit<ReorderSheetProps, "onClose"> {
  style?: StyleProp<ViewStyle>;
}

/** Opens a `ReorderSheet`. Renders nothing for fewer than two items. */
export function ReorderButton({ style, ...sheetProps }: ReorderButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (sheetProps.items.length < 2) return null;
  return (
    <>
      <TextButton
        label={t("categories.reorder.open")}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && <ReorderSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
