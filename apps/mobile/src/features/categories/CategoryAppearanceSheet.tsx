import { type Category, parseBilingualName } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useValidator } from "../../i18n/useValidator";
import { ActionButton } from "../../ui/ActionButton";
import { FormSheet } from "../../ui/FormSheet";
import { useUpdateCategoryMutation } from "./categoryEndpoints";
import { CategoryIconGrid } from "./CategoryIconGrid";
import { CategoryPreviewTile } from "./CategoryPreviewTile";
import { BilingualNameInputs } from "./form/BilingualNameInputs";
import { useFormValues } from "./form/useFormValues";

interface CategoryAppearanceSheetProps {
  category: Category;
  onClose: () => void;
}

/** Edits the names and the icon of a saved category. */
export function CategoryAppearanceSheet({
  category,
  onClose,
}: CategoryAppearanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const [updateCategory] = useUpdateCategoryMutation();
  const { id: categoryId, nameEn, nameZh } = category;
  const { values, updateValues, isDirty } = useFormValues({ nameEn, nameZh, icon: category.icon });

  async function submitForm(): Promise<void> {
    const { error } = await updateCategory({ ...values, categoryId });
    if (!error) onClose();
  }

  return (
    <FormSheet
      title={t("categories.nameAndIcon")}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <ActionButton
          label={t("common.save")}
          blockedReason={getErrorMessage(() => parseBilingualName(values))}
          onPress={submitForm}
        />
      }
    >
      <BilingualNameInputs name={values} onChange={updateValues} />
      <CategoryPreviewTile category={{ ...category, ...values }} />
      <CategoryIconGrid selectedIcon={values.icon} onSelect={(icon) => updateValues({ icon })} />
    </FormSheet>
  );
}
