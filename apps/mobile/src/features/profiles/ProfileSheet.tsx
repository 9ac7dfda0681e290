import type { Category } from "@oftmet/domain";
import type { ProfileSummary } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { BottomSheet } from "../../ui/BottomSheet";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { FilterInput } from "../../ui/FilterInput";
import { SheetList } from "../../ui/SheetList";
import { Thumbnail } from "../sightings/Thumbnail";
import { useListProfilesInfiniteQuery } from "./profileEndpoints";

interface ProfileSheetProps {
  title: string;
  category: Pick<Category, "id" | "icon">;
  selectedId: string | null;
  onSelect: (profile: ProfileSummary) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one of the profiles of `category`, with a name filter. */
export function ProfileSheet({
  title,
  category,
  selectedId,
  onSelect,
  onClose,
  footer,
}: ProfileSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const query = useListProfilesInfiniteQuery({
    categoryId: category.id,
    sortOrder: "lastMet",
    searchText,
  });
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer} hasList>
      <FilterInput onChangeText={setSearchText} />
      <SheetList
        {...getPagingProps(query)}
        data={query.data && getPagedItems(query.data)}
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            label={item.name}
            description={t("profiles.meetCount", { count: item.meetCount })}
            leading={<Thumbnail photo={item.cover} category={category} size={44} isRound />}
            isChecked={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </BottomSheet>
  );
}
