import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { PathIcon } from "phosphor-react-native/src/icons/Path";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { Chip } from "../../ui/Chip";
import { ChoiceSheet } from "../../ui/ChoiceSheet";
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
  const { data: categories = [] } = useListCategoriesQuery();
  const [sheet, setSheet] = useState<"category" | "profile" | "period" | null>(null);
  const categoryChoices = categories.map((choice) => ({
    value: choice.id,
    label: formatName(choice),
    leading: <Thumbnail photo={null} category={choice} size={34} isRound />,
  }));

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
        <ChoiceSheet
          title={t("map.category")}
          choices={[{ value: undefined, label: t("map.allCategories") }, ...categoryChoices]}
          selectedValue={category?.id}
          onSelect={(categoryId) => applyChanges({ categoryId })}
          onClose={closeSheet}
        />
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
        <ChoiceSheet
          title={t("map.period")}
          choices={PERIODS.map((value) => ({ value, label: t(`map.periods.${value}`) }))}
          selectedValue={period}
          onSelect={(value) => applyChanges({ period: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
