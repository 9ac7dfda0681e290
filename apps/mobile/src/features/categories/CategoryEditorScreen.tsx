import type { Category } from "@oftmet/domain";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StackScreenProps } from "../../navigation/routes";
import { Card } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { RADIUS } from "../../ui/tokens";
import { CategoryAppearanceSheet } from "./CategoryAppearanceSheet";
import { CategoryCreationForm } from "./CategoryCreationForm";
import { CategoryDeletionRow } from "./CategoryDeletionRow";
import { useGetCategoryDefinitionQuery } from "./categoryEndpoints";
import { CategoryModeSetting } from "./CategoryModeSetting";
import { CategoryPreviewTile } from "./CategoryPreviewTile";
import { FieldSection } from "./fields/FieldSection";
import { MilestoneSection } from "./milestones/MilestoneSection";

function AppearanceCard({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.preview}>
        <CategoryPreviewTile category={category} />
      </View>
      <ListRow
        icon={PencilSimpleIcon}
        label={t("categories.nameAndIcon")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CategoryAppearanceSheet category={category} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

function CategoryEditor({ categoryId }: { categoryId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetCategoryDefinitionQuery(categoryId);
  return (
    <Screen title={t("categories.editTitle")}>
      <QueryView query={query}>
        {(definition) => (
          <ScreenScrollView>
            <AppearanceCard category={definition.category} />
            <CategoryModeSetting category={definition.category} />
            <FieldSection definition={definition} />
            {definition.category.mode === "bond" && <MilestoneSection definition={definition} />}
            <CategoryDeletionRow category={definition.category} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

/** A created category replaces its form with its editor. */
export function CategoryEditorScreen({
  route: { params },
  navigation,
}: StackScreenProps<"CategoryEditor">): ReactNode {
  return params.categoryId === undefined ? (
    <CategoryCreationForm onCreated={(categoryId) => navigation.setParams({ categoryId })} />
  ) : (
    <CategoryEditor categoryId={params.categoryId} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  preview: { paddingHorizontal: 8, paddingTop: 8 },
});
