import type { Category } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { useUpdateCategoryModeMutation } from "./categoryEndpoints";
import { CategoryModeControl } from "./CategoryModeControl";

/** Changes the mode of a saved category, after explaining what the change hides. */
export function CategoryModeSetting({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  const [updateCategoryMode] = useUpdateCategoryModeMutation();
  const [requestedMode, setRequestedMode] = useState<Category["mode"] | null>(null);

  async function confirmMode(mode: Category["mode"]): Promise<void> {
    const { error } = await updateCategoryMode({ categoryId: category.id, mode });
    if (!error) setRequestedMode(null);
  }

  return (
    <>
      <CategoryModeControl
        mode={category.mode}
        onSelect={(mode) => setRequestedMode(mode === category.mode ? null : mode)}
      />
      {requestedMode && (
        <ConfirmSheet
          title={t(`categories.modes.${requestedMode}.confirmTitle`)}
          message={t(`categories.modes.${requestedMode}.confirmMessage`)}
          actions={[
            { label: t("categories.confirmMode"), onPress: () => confirmMode(requestedMode) },
          ]}
          onClose={() => setRequestedMode(null)}
        />
      )}
    </>
  );
}
