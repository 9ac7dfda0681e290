import type { MapFilter, PlaceSummary } from "@oftmet/use-cases";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { EmptyListView } from "../../ui/EmptyListView";
import { PressTarget } from "../../ui/PressTarget";
import { QueryView } from "../../ui/QueryView";
import { ScreenList } from "../../ui/ScreenList";
import { createThemedStyles } from "../../ui/theme";
import { CaptureButton } from "../capture/CaptureButton";
import { formatPlaceDetail } from "../places/formatPlaceDetail";
import { useListPlacesInfiniteQuery } from "../places/placeEndpoints";
import { Thumbnail } from "../sightings/Thumbnail";
import { FloatingFooter } from "./FloatingFooter";

interface PlaceListProps {
  filter: MapFilter;
  filterBar: ReactNode;
  pager: ReactNode;
  onSelectPlace: (place: PlaceSummary) => void;
  /** Null when no filter is set. */
  onClearFilters: (() => void) | null;
}

interface PlaceRowProps {
  place: PlaceSummary;
  showsDate: boolean;
  onPress: () => void;
}

function PlaceRow({ place, showsDate, onPress }: PlaceRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatPlaceName, formatRelativeDateTime } = useFormatter();
  const name = formatPlaceName(place);
  const detail = formatPlaceDetail(place, t);
  return (
    <PressTarget
      label={t("common.labelAndValue", { label: name, value: detail })}
      onPress={onPress}
      style={styles.row}
    >
      <Thumbnail photo={place.photo} category={place.category} size={64} isRound />
      <View style={styles.rowBody}>
        <AppText variant="name" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
        {showsDate && (
          <AppText variant="caption" color="secondaryText">
            {formatRelativeDateTime(place.lastTakenAt)}
          </AppText>
        )}
      </View>
    </PressTarget>
  );
}

function EmptyPlaceList({ onClearFilters }: Pick<PlaceListProps, "onClearFilters">): ReactNode {
  const { t } = useTranslation();
  return onClearFilters ? (
    <EmptyListView
      icon={MapPinIcon}
      title={t("map.filteredEmptyTitle")}
      message={t("map.filteredEmptyMessage")}
    >
      <ActionButton variant="secondary" label={t("map.clearFilters")} onPress={onClearFilters} />
    </EmptyListView>
  ) : (
    <EmptyListView icon={MapPinIcon} title={t("map.emptyTitle")} message={t("map.emptyMessage")}>
      <CaptureButton />
    </EmptyListView>
  );
}

export function PlaceList({
  filter,
  filterBar,
  pager,
  onSelectPlace,
  onClearFilters,
}: PlaceListProps): ReactNode {
  const styles = useStyles();
  const query = useListPlacesInfiniteQuery(filter);
  const [pagerHeight, setPagerHeight] = useState(0);
  // Places are sorted by their newest sighting of any subject, so filtered dates would be unordered.
  const showsDates = !filter.categoryId && !filter.profileId;
  return (
    <View style={styles.list}>
      <QueryView query={query}>
        {(data) => (
          <ScreenList
            {...getPagingProps(query)}
            data={getPagedItems(data)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PlaceRow place={item} showsDate={showsDates} onPress={() => onSelectPlace(item)} />
            )}
            ListHeaderComponent={<View style={styles.filterBar}>{filterBar}</View>}
            ListFooterComponent={<View style={{ height: pagerHeight }} />}
            ListEmptyComponent={<EmptyPlaceList onClearFilters={onClearFilters} />}
          />
        )}
      </QueryView>
      <FloatingFooter onLayout={({ nativeEvent }) => setPagerHeight(nativeEvent.layout.height)}>
        {pager}
      </FloatingFooter>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flex: 1, backgroundColor: palette.background },
  filterBar: { marginTop: -6, marginBottom: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 14, paddingVertical: 8 },
  rowBody: { flex: 1 },
}));
