import type { Category } from "@oftmet/domain";
import type { ProfileSummary } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { BottomSheet } from "../../ui/BottomSheet";
import { FilterInput } from "../../ui/FilterInput";
import { SheetList } from "../../ui/SheetList";
import { ProfileChoiceRow } from "./ProfileChoiceRow";
import { useListProfilesInfiniteQuery } from "./profileEndpoints";

interface ProfileSheetProps {
  title: string;
  category: Pick<Category, "id" | "icon">;
  selectedId: string | null;
  /** A profile to omit from the list. */
  excludedId?: string;
  onSelect: (profile: ProfileSummary) => unknown;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one of the profiles of `category`, with a name filter. */
export function ProfileSheet({
  title,
  category,
  selectedId,
  excludedId,
  onSelect,
  onClose,
  footer,
}: ProfileSheetProps): ReactNode {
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
        query={query}
        data={query.data && getPagedItems(query.data).filter(({ id }) => id !== excludedId)}
        renderItem={({ item }) => (
          <ProfileChoiceRow
            profile={item}
            category={category}
            isChecked={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </BottomSheet>
  );
}
