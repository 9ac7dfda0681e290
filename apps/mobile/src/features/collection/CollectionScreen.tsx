import type { CategoryOverview } from "@oftmet/use-cases";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TabScreenProps } from "../../navigation/routes";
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
      <QueryView query={query}>{(overviews) => <CategoryGrid overviews={overviews} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -GRID_CELL_PADDING },
});
