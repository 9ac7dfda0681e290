import { parseBilingualName } from "@oftmet/domain";
import type { CategoryCreation } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useValidator } from "../../i18n/useValidator";
import { useCloseGuard } from "../../navigation/useCloseGuard";
import { ActionButton } from "../../ui/ActionButton";
import { useCreateCategoryMutation } from "./categoryEndpoints";
import { CategoryIconGrid } from "./CategoryIconGrid";
import { CategoryModeControl } from "./CategoryModeControl";
import { CategoryPreviewTile } from "./CategoryPreviewTile";
import { BilingualNameInputs, EMPTY_NAME } from "./form/BilingualNameInputs";
import { FormScreen } from "./form/FormScreen";
import { useFormValues } from "./form/useFormValues";

const DEFAULT_VALUES: CategoryCreation = { ...EMPTY_NAME, icon: "pawPrint", mode: "bond" };

export function CategoryCreationForm({
  onCreated,
}: {
  onCreated: (categoryId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const [createCategory] = useCreateCategoryMutation();
  const { values, updateValues, isDirty } = useFormValues(DEFAULT_VALUES);
  const closeGuard = useCloseGuard(isDirty);

  async function submitForm(): Promise<void> {
    const { data: categoryId } = await createCategory(values);
    if (categoryId) onCreated(categoryId);
  }

  return (
    <FormScreen
      title={t("collection.newCategory")}
      closeGuard={closeGuard}
      footer={
        <ActionButton
          label={t("categories.create")}
          blockedReason={getErrorMessage(() => parseBilingualName(values))}
          onPress={submitForm}
        />
      }
    >
      <CategoryPreviewTile category={values} />
      <BilingualNameInputs name={values} onChange={updateValues} />
      <CategoryModeControl mode={values.mode} onSelect={(mode) => updateValues({ mode })} />
      <CategoryIconGrid selectedIcon={values.icon} onSelect={(icon) => updateValues({ icon })} />
    </FormScreen>
  );
}
