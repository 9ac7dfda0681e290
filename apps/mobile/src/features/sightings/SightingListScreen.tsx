import { WindIcon } from "phosphor-react-native/src/icons/Wind";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StackScreenProps } from "../../navigation/routes";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { EmptyListView } from "../../ui/EmptyListView";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { BoxSlotHeroCard } from "../collection/BoxSlotHeroCard";
import { useListSightingsInfiniteQuery } from "./sightingEndpoints";
import { SightingRow } from "./SightingRow";

export function SightingListScreen({ route }: StackScreenProps<"SightingList">): ReactNode {
  const { t } = useTranslation();
  const { title, slot, filter } = route.params;
  const query = useListSightingsInfiniteQuery(filter);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {(data) => (
          <ScreenList
            {...getPagingProps(query)}
            data={getPagedItems(data)}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <SightingRow sighting={item} omittedDetail={slot && "subject"} />
            )}
            ListHeaderComponent={slot && <BoxSlotHeroCard {...slot} />}
            ListEmptyComponent={
              <EmptyListView
                icon={WindIcon}
                title={t("sightings.emptyTitle")}
                message={t("sightings.emptyMessage")}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
