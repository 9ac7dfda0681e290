import { type Category, isActiveSetField } from "@oftmet/domain";
import type { CategoryDefinition, FieldWithOptions } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useStackNavigation } from "../../../navigation/useStackNavigation";
import { AdditionRow } from "../../../ui/AdditionRow";
import { HintText } from "../../../ui/HintText";
import { ListRow } from "../../../ui/ListRow";
import { RowGroup } from "../../../ui/RowGroup";
import { EditorSection } from "../form/EditorSection";
import { ReorderButton } from "../reorder/ReorderButton";
import { useMoveFieldMutation } from "./fieldEndpoints";
import { FIELD_TYPE_ICONS } from "./fieldTypeIcons";

function FieldSummaryRow({
  category,
  field,
}: {
  category: Category;
  field: FieldWithOptions;
}): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();

  function formatDescription(): string {
    const typeName = t(`categories.fields.types.${field.type}.name`);
    if (field.type !== "select") return typeName;
    const count = field.options.filter(({ deletedAt }) => deletedAt === null).length;
    return t("common.detailPair", {
      first: isActiveSetField(field, category) ? t("categories.fields.setFieldBadge") : typeName,
      second:
        count === 0 ? t("categories.options.emptyTitle") : t("categories.options.count", { count }),
    });
  }

  return (
    <ListRow
      icon={FIELD_TYPE_ICONS[field.type]}
      label={formatName(field)}
      description={formatDescription()}
      onPress={() =>
        navigation.navigate("FieldEditor", { categoryId: category.id, fieldId: field.id })
      }
    />
  );
}

export function FieldSection({ definition }: { definition: CategoryDefinition }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();
  const [moveField] = useMoveFieldMutation();
  const { category, fields } = definition;
  return (
    <EditorSection
      title={t("categories.fields.heading")}
      action={
        <ReorderButton
          title={t("categories.reorder.fieldsTitle")}
          items={fields.map((field) => ({ id: field.id, label: formatName(field) }))}
          onMove={moveField}
        />
      }
    >
      <RowGroup>
        {fields.map((field) => (
          <FieldSummaryRow key={field.id} category={category} field={field} />
        ))}
        <AdditionRow
          label={t("categories.fields.add")}
          onPress={() => navigation.navigate("FieldEditor", { categoryId: category.id })}
        />
      </RowGroup>
      {fields.length === 0 && <HintText>{t("categories.fields.emptyHint")}</HintText>}
    </EditorSection>
  );
}
