import type { Category } from "@oftmet/domain";
import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { type StackScreenProps, useStackNavigation } from "../../navigation/routes";
import { getPagedItems, getPagingProps } from "../../store/paging";
import { Card } from "../../ui/Card";
import { EmptyListView } from "../../ui/EmptyListView";
import { ListRow } from "../../ui/ListRow";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { GRID_CELL_PADDING } from "../../ui/tokens";
import { CaptureButton } from "../capture/CaptureButton";
import { getCategoryAppearance } from "../categories/categoryAppearance";
import { useGetCategoryDefinitionQuery } from "../categories/categoryEndpoints";
import { useListSightingsInfiniteQuery } from "../sightings/sightingEndpoints";
import { ProfileCard } from "./ProfileCard";
import { useListProfilesInfiniteQuery } from "./profileEndpoints";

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

function ProfileGrid({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = useListProfilesInfiniteQuery({ categoryId: category.id, sortOrder: "lastMet" });
  const { CategoryIcon, hue } = getCategoryAppearance(category);
  return (
    <QueryView query={query}>
      {(data) => (
        <ScreenList
          {...getPagingProps(query)}
          data={getPagedItems(data)}
          numColumns={2}
          cellPadding={GRID_CELL_PADDING}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ProfileCard
              profile={item}
              category={category}
              onPress={() => navigation.navigate("ProfileDetail", { profileId: item.id })}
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

export function ProfileListScreen({ route }: StackScreenProps<"ProfileList">): ReactNode {
  const { formatName } = useFormatter();
  const query = useGetCategoryDefinitionQuery(route.params.categoryId);
  return (
    <Screen title={query.data ? formatName(query.data.category) : ""}>
      <QueryView query={query}>{({ category }) => <ProfileGrid category={category} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ unassignedCard: { margin: GRID_CELL_PADDING } });
