import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutRectangle, type ScrollView, useWindowDimensions, View } from "react-native";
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

/** Scrolls the selected chip into view. */
export function CategoryChips({
  selectedId,
  onSelect,
  includesAll,
}: CategoryChipsProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { data: categories } = useListCategoriesQuery();
  const { width: windowWidth } = useWindowDimensions();
  const rowRef = useRef<ScrollView>(null);
  const [centersById, setCentersById] = useState<Record<string, number>>({});
  const selectedCenter = selectedId === null ? undefined : centersById[selectedId];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    rowRef.current?.scrollTo({ x: Math.max(selectedCenter - windowWidth / 2, 0) });
  }, [selectedCenter, windowWidth]);

  function recordLayout(categoryId: string, { x, width }: LayoutRectangle): void {
    setCentersById((current) => ({ ...current, [categoryId]: x + width / 2 }));
  }

  return (
    <HorizontalScrollRow ref={rowRef}>
      {includesAll && (
        <Chip
          label={t("common.all")}
          isSelected={selectedId === null}
          onPress={() => onSelect(null)}
        />
      )}
      {categories?.map((category) => (
        <View
          key={category.id}
          onLayout={(event) => recordLayout(category.id, event.nativeEvent.layout)}
        >
          <Chip
            label={formatName(category)}
            icon={getCategoryAppearance(category).CategoryIcon}
            isSelected={category.id === selectedId}
            onPress={() => onSelect(category.id)}
          />
        </View>
      ))}
    </HorizontalScrollRow>
  );
}
