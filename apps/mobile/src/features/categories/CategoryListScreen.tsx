import type { CategoryOverview } from "@oftmet/use-cases";
import { ShapesIcon } from "phosphor-react-native/src/icons/Shapes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import type { StackScreenProps } from "../../navigation/routes";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { ActionButton } from "../../ui/ActionButton";
import { EmptyListView } from "../../ui/EmptyListView";
import { HintText } from "../../ui/HintText";
import { ListRow } from "../../ui/ListRow";
import { QueryView } from "../../ui/QueryView";
import { RowGroup } from "../../ui/RowGroup";
import { Screen } from "../../ui/Screen";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { useTheme } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { useListCategoryOverviewsQuery } from "../collection/collectionEndpoints";
import { getCategoryAppearance } from "./categoryAppearance";
import { useMoveCategoryMutation } from "./categoryEndpoints";
import { EditorSection } from "./form/EditorSection";
import { ReorderButton } from "./reorder/ReorderButton";

function CategoryRow({ overview }: { overview: CategoryOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();
  const { CategoryIcon, hue } = getCategoryAppearance(overview);
  const { background, foreground } = useTheme().getTileColors(hue);
  return (
    <ListRow
      label={formatName(overview)}
      description={t("common.detailPair", {
        first: t(`categories.modes.${overview.mode}.name`),
        second: t("common.sightingCount", { count: overview.sightingCount }),
      })}
      leading={
        <View style={[styles.iconTile, { backgroundColor: background }]}>
          <CategoryIcon size={26} weight="duotone" color={foreground} />
        </View>
      }
      onPress={() => navigation.navigate("CategoryEditor", { categoryId: overview.id })}
    />
  );
}

function CategoryRows({ overviews }: { overviews: CategoryOverview[] }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const [moveCategory] = useMoveCategoryMutation();

  if (overviews.length === 0) {
    return (
      <EmptyListView
        icon={ShapesIcon}
        title={t("categories.emptyTitle")}
        message={t("categories.listHint")}
      />
    );
  }
  return (
    <EditorSection
      title={t("categories.count", { count: overviews.length })}
      action={
        <ReorderButton
          title={t("categories.reorder.categoriesTitle")}
          items={overviews.map((overview) => ({ id: overview.id, label: formatName(overview) }))}
          onMove={moveCategory}
        />
      }
    >
      <RowGroup>
        {overviews.map((overview) => (
          <CategoryRow key={overview.id} overview={overview} />
        ))}
      </RowGroup>
      <HintText>{t("categories.listHint")}</HintText>
    </EditorSection>
  );
}

export function CategoryListScreen({ navigation }: StackScreenProps<"CategoryList">): ReactNode {
  const { t } = useTranslation();
  const query = useListCategoryOverviewsQuery();
  return (
    <Screen title={t("categories.title")}>
      <QueryView query={query}>
        {(overviews) => (
          <ScreenScrollView>
            <CategoryRows overviews={overviews} />
          </ScreenScrollView>
        )}
      </QueryView>
      <ScreenFooter>
        <ActionButton
          label={t("collection.newCategory")}
          onPress={() => navigation.navigate("CategoryEditor", {})}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: 2,
    borderRadius: RADIUS.control,
  },
});
