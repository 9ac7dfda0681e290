import type { BilingualName, FieldDef } from "@oftmet/domain";
import type { FieldDefinition } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { ListRow } from "../../../ui/ListRow";
import { RowGroup } from "../../../ui/RowGroup";
import { useToast } from "../../../ui/useToast";
import { BilingualNameSheet } from "../form/BilingualNameSheet";
import { useAssignSetFieldMutation, useRenameFieldMutation } from "./fieldEndpoints";
import { FieldTypeRow } from "./FieldTypeRow";

function FieldNameRow({ field }: { field: FieldDef }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const [renameField] = useRenameFieldMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  async function submitName(name: BilingualName): Promise<void> {
    const { error } = await renameField({ ...name, fieldId: field.id });
    if (!error) setIsRenaming(false);
  }

  return (
    <>
      <ListRow
        label={t("categories.fields.name")}
        value={formatName(field)}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <BilingualNameSheet
          title={t("categories.fields.rename")}
          initialName={field}
          onSubmit={submitName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

/** Checking it unchecks the previous set field. It cannot be unchecked directly. */
function SetFieldRow({ field }: { field: FieldDef }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [assignSetField] = useAssignSetFieldMutation();
  return (
    <ChoiceRow
      role="checkbox"
      label={t("categories.fields.setField")}
      description={t("categories.fields.setFieldHint")}
      isChecked={field.isSetField}
      onPress={() =>
        field.isSetField
          ? showToast({ kind: "error", message: t("categories.fields.setFieldRequired") })
          : assignSetField(field.id)
      }
    />
  );
}

export function FieldSettings({ definition }: { definition: FieldDefinition }): ReactNode {
  const { category, field } = definition;
  return (
    <RowGroup>
      <FieldNameRow field={field} />
      <FieldTypeRow definition={definition} />
      {category.mode === "box" && field.type === "select" && <SetFieldRow field={field} />}
    </RowGroup>
  );
}
