import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { Chip } from "../../ui/Chip";
import { HorizontalScrollRow } from "../../ui/HorizontalScrollRow";
import { getCategoryAppearance } from "./categoryAppearance";
import { useListCategoriesQuery } from "./categoryEndpoints";

interface CategoryChipsProps {
  selectedId: string | null;
  onSelect: (categoryId: string | null) => void;
  /** Adds an "All" chip, which selects null. */
  includesAll?: boolean;
}

export function CategoryChips({
  selectedId,
  onSelect,
  includesAll,
}: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { data: categories } = useListCategoriesQuery();
  return (
    <HorizontalScrollRow>
      {includesAll && (
        <Chip
          label={t("common.all")}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      {categories?.map((category) => (
        <Chip
          key={category.id}
          label={formatName(category)}
          icon={getCategoryAppearance(category).CategoryIcon}
          isSelected={category.id === selectedId}
          onPress={() => onSelect(category.id)}
        />
      ))}
    </HorizontalScrollRow>
  );
}
