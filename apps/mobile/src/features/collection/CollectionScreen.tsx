import type { CategoryOverview } from "@oftmet/use-cases";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TabScreenProps } from "../../navigation/routes";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { EmptyListView } from "../../ui/EmptyListView";
import { IconButton } from "../../ui/IconButton";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { GRID_CELL_PADDING } from "../../ui/tokens";
import { BackupReminder } from "../backup/BackupReminder";
import { AnniversaryCard } from "../timeline/AnniversaryCard";
import { CategoryTile } from "./CategoryTile";
import { useListCategoryOverviewsQuery } from "./collectionEndpoints";
import { FirstCaptureCard } from "./FirstCaptureCard";

function NoCategoriesView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ScreenScrollView>
      <EmptyListView
        icon={PawPrintIcon}
        title={t("categories.emptyTitle")}
        message={t("categories.listHint")}
      >
        <ActionButton
          label={t("categories.create")}
          onPress={() => navigation.navigate("CategoryEditor", {})}
        />
      </EmptyListView>
    </ScreenScrollView>
  );
}

function CategoryGrid({ overviews }: { overviews: CategoryOverview[] }): ReactNode {
  const isJournalEmpty = overviews.every(({ sightingCount }) => sightingCount === 0);
  return (
    <ScreenScrollView>
      {isJournalEmpty && <FirstCaptureCard />}
      <AnniversaryCard />
      <BackupReminder />
      <View style={styles.grid}>
        {overviews.map((overview) => (
          <CategoryTile key={overview.id} overview={overview} isCompact={isJournalEmpty} />
        ))}
      </View>
    </ScreenScrollView>
  );
}

export function CollectionScreen({ navigation }: TabScreenProps<"Collection">): ReactNode {
  const { t } = useTranslation();
  const query = useListCategoryOverviewsQuery();
  return (
    <Screen
      title={t("common.tabs.Collection")}
      actions={
        <>
          <IconButton
            icon={MagnifyingGlassIcon}
            label={t("common.search")}
            onPress={() => navigation.navigate("Search")}
          />
          <IconButton
            icon={PlusIcon}
            label={t("collection.newCategory")}
            onPress={() => navigation.navigate("CategoryEditor", {})}
          />
        </>
      }
    >
      <QueryView query={query}>
        {(overviews) =>
          overviews.length === 0 ? <NoCategoriesView /> : <CategoryGrid overviews={overviews} />
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GRID_CELL_PADDING },
});
