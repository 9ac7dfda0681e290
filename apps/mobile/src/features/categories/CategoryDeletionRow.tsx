import type { Category } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../i18n/useFormatter";
import { useStackNavigation } from "../../navigation/useStackNavigation";
import { Card } from "../../ui/Card";
import { DeletionRow } from "../../ui/DeletionRow";
import { useListCategoryOverviewsQuery } from "../collection/collectionEndpoints";
import { useDeleteCategoryMutation } from "./categoryEndpoints";

/** Renders nothing until the sighting count for the confirmation has loaded. */
export function CategoryDeletionRow({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const overview = useListCategoryOverviewsQuery().data?.find(({ id }) => id === category.id);

  if (!overview) return null;
  return (
    <Card>
      <DeletionRow
        label={t("categories.delete")}
        title={t("categories.deleteTitle", { name: formatName(category) })}
        message={
          overview.sightingCount === 0
            ? t("categories.deleteEmptyMessage")
            : t("categories.deleteMessage", { count: overview.sightingCount })
        }
        onConfirm={() => deleteCategory(category.id)}
        onDeleted={() => navigation.goBack()}
      />
    </Card>
  );
}
