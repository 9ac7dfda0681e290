import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { ChoiceRow } from "../../ui/ChoiceRow";
import { EmptyListView } from "../../ui/EmptyListView";
import { FilterInput } from "../../ui/FilterInput";
import { SheetList } from "../../ui/SheetList";
import { Thumbnail } from "../sightings/Thumbnail";
import { formatPlaceDetail } from "./formatPlaceDetail";
import { useListPlacesInfiniteQuery } from "./placeEndpoints";

interface SavedPlacePickerProps {
  selectedId: string | null;
  onPick: (placeId: string) => void;
}

export function SavedPlacePicker({ selectedId, onPick }: SavedPlacePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const [searchText, setSearchText] = useState("");
  const query = useListPlacesInfiniteQuery({ searchText });
  const places = getPagedItems(query.data);

  if (query.currentData && places.length === 0 && searchText === "") {
    return (
      <EmptyListView
        icon={MapPinIcon}
        title={t("map.emptyTitle")}
        message={t("places.noSavedPlaces")}
      />
    );
  }
  return (
    <>
      <FilterInput onChangeText={setSearchText} />
      <SheetList
        {...getPagingProps(query)}
        query={query}
        data={query.data && places}
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            label={formatPlaceName(item)}
            description={formatPlaceDetail(item, t)}
            leading={<Thumbnail photo={item.photo} category={item.category} size={44} isRound />}
            isChecked={item.id === selectedId}
            onPress={() => onPick(item.id)}
          />
        )}
      />
    </>
  );
}
