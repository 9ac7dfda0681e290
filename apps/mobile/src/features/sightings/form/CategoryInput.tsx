import type { SightingDraft } from "@oftmet/domain";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../../ui/ActionButton";
import { CategoryChips } from "../../categories/CategoryChips";
import { useListCategoriesQuery } from "../../categories/categoryEndpoints";

interface CategoryInputProps {
  draft: SightingDraft;
  onChange: (changes: Partial<SightingDraft>) => void;
  onCreateCategory: () => void;
}

/** Selects the category of `draft`, or offers to create one when none exists. */
export function CategoryInput({
  draft,
  onChange,
  onCreateCategory,
}: CategoryInputProps): ReactNode {
  const { t } = useTranslation();
  const { data: categories } = useListCategoriesQuery();

  function selectCategory(categoryId: string | null): void {
    if (categoryId === draft.categoryId) return;
    // An existing profile belongs to the previous category, while a new one is valid in any.
    onChange({
      categoryId,
      profile: draft.profile.kind === "new" ? draft.profile : { kind: "none" },
    });
  }

  if (categories?.length === 0) {
    return (
      <ActionButton
        variant="secondary"
        icon={PlusIcon}
        label={t("collection.newCategory")}
        onPress={onCreateCategory}
      />
    );
  }
  return <CategoryChips selectedId={draft.categoryId} onSelect={selectCategory} />;
}
