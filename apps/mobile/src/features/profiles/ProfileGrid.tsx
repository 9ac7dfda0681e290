import type { Category, Preferences } from "@oftmet/domain";
import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { Card } from "../../ui/Card";
import { EmptyListView } from "../../ui/EmptyListView";
import { ListRow } from "../../ui/ListRow";
import { QueryView } from "../../ui/QueryView";
import { ScreenList } from "../../ui/ScreenList";
import { GRID_CELL_PADDING } from "../../ui/tokens";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { CaptureButton } from "../capture/CaptureButton";
import { getCategoryAppearance } from "../categories/categoryAppearance";
import { useListSightingsInfiniteQuery } from "../sightings/sightingEndpoints";
import { ProfileCard } from "./ProfileCard";
import { useListProfilesInfiniteQuery } from "./profileEndpoints";

interface ProfileGridProps {
  category: Category;
  sortOrder: Preferences["profileSortOrder"];
  /** Null outside selection mode, where a press opens the profile and a long press selects it. */
  selectedIds: string[] | null;
  onToggle: (profileId: string) => void;
}

/** Renders nothing while every sighting of `categoryId` has a profile. */
function UnassignedSightingsRow({ categoryId }: { categoryId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const filter = { categoryId, profileId: null };
  const { data } = useListSightingsInfiniteQuery(filter);
  const title = t("common.notAssigned");

  if (getPagedItems(data).length === 0) return null;
  return (
    <Card style={styles.unassignedCard}>
      <ListRow
        icon={QuestionIcon}
        label={title}
        onPress={() => navigation.navigate("SightingList", { title, filter })}
      />
    </Card>
  );
}

export function ProfileGrid({
  category,
  sortOrder,
  selectedIds,
  onToggle,
}: ProfileGridProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListProfilesInfiniteQuery({ categoryId: category.id, sortOrder });
  const columnCount = useIsLargeText() ? 1 : 2;
  const { CategoryIcon, hue } = getCategoryAppearance(category);
  return (
    <QueryView query={query}>
      {(data) => (
        <ScreenList
          {...getPagingProps(query)}
          data={getPagedItems(data)}
          numColumns={columnCount}
          cellPadding={GRID_CELL_PADDING}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ProfileCard
              profile={item}
              category={category}
              isChecked={selectedIds?.includes(item.id)}
              onPress={() =>
                selectedIds
                  ? onToggle(item.id)
                  : navigation.navigate("ProfileDetail", { profileId: item.id })
              }
              onLongPress={() => onToggle(item.id)}
            />
          )}
          ListHeaderComponent={<UnassignedSightingsRow categoryId={category.id} />}
          ListEmptyComponent={
            <EmptyListView
              icon={CategoryIcon}
              hue={hue}
              title={t("profiles.emptyTitle")}
              message={t("profiles.emptyMessage")}
            >
              <CaptureButton categoryId={category.id} />
            </EmptyListView>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ unassignedCard: { margin: GRID_CELL_PADDING } });
