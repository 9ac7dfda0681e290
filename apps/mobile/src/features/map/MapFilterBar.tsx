import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { BottomSheet } from "../../ui/BottomSheet";
import { RowGroup } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { HorizontalScrollRow } from "../../ui/HorizontalScrollRow";
import { getCategoryAppearance } from "../categories/categoryAppearance";
import { useListCategoriesQuery } from "../categories/categoryEndpoints";
import { ProfileSheet } from "../profiles/ProfileSheet";
import { Thumbnail } from "../sightings/Thumbnail";
import { type ActiveFilter, type FilterSelection, PERIODS } from "./useMapFilter";

interface MapFilterBarProps {
  activeFilter: ActiveFilter;
  onChange: (changes: Partial<FilterSelection>) => void;
}

export function MapFilterBar({
  activeFilter: { category, profile, period },
  onChange,
}: MapFilterBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const { data: categories } = useListCategoriesQuery();
  const [sheet, setSheet] = useState<"category" | "profile" | "period" | null>(null);

  function closeSheet(): void {
    setSheet(null);
  }

  function applyChanges(changes: Partial<FilterSelection>): void {
    closeSheet();
    onChange(changes);
  }

  return (
    <>
      <HorizontalScrollRow>
        {profile ? (
          <Chip
            role="button"
            isSelected
            label={t("map.trail", { name: profile.name })}
            icon={PathIcon}
            trailingIcon={XIcon}
            onPress={() => onChange({ profileId: undefined })}
          />
        ) : (
          <Chip
            role="button"
            isSelected={Boolean(category)}
            label={category ? formatName(category) : t("map.allCategories")}
            icon={category && getCategoryAppearance(category).CategoryIcon}
            trailingIcon={CaretDownIcon}
            onPress={() => setSheet("category")}
          />
        )}
        {!profile && category?.mode === "bond" && (
          <Chip
            role="button"
            isSelected={false}
            label={t("map.allProfiles")}
            trailingIcon={CaretDownIcon}
            onPress={() => setSheet("profile")}
          />
        )}
        <Chip
          role="button"
          isSelected={period !== "all"}
          label={t(`map.periods.${period}`)}
          trailingIcon={CaretDownIcon}
          onPress={() => setSheet("period")}
        />
      </HorizontalScrollRow>
      {sheet === "category" && (
        <BottomSheet title={t("map.category")} onClose={closeSheet}>
          <RowGroup>
            <ChoiceRow
              role="radio"
              label={t("map.allCategories")}
              isChecked={!category}
              onPress={() => applyChanges({ categoryId: undefined })}
            />
            {categories?.map((choice) => (
              <ChoiceRow
                key={choice.id}
                role="radio"
                label={formatName(choice)}
                leading={<Thumbnail photo={null} category={choice} size={34} isRound />}
                isChecked={choice.id === category?.id}
                onPress={() => applyChanges({ categoryId: choice.id })}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
      {sheet === "profile" && category && (
        <ProfileSheet
          title={t("map.profile")}
          category={category}
          selectedId={null}
          onSelect={({ id }) => applyChanges({ profileId: id })}
          onClose={closeSheet}
        />
      )}
      {sheet === "period" && (
        <BottomSheet title={t("map.period")} onClose={closeSheet}>
          <RowGroup>
            {PERIODS.map((choice) => (
              <ChoiceRow
                key={choice}
                role="radio"
                label={t(`map.periods.${choice}`)}
                isChecked={choice === period}
                onPress={() => applyChanges({ period: choice })}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
