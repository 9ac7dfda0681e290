import { isActiveSetField } from "@oftmet/domain";
import type { FieldDefinition } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../../ui/ActionButton";
import { BottomSheet } from "../../../ui/BottomSheet";
import { InputError } from "../../../ui/InputError";
import { ListRow } from "../../../ui/ListRow";
import { useToast } from "../../../ui/useToast";
import { useLazyHasFieldValuesQuery, useUpdateFieldTypeMutation } from "./fieldEndpoints";
import { FieldTypeChoices } from "./FieldTypeChoices";

interface FieldTypeSheetProps {
  definition: FieldDefinition;
  onClose: () => void;
}

function FieldTypeSheet({
  definition: { field, milestones },
  onClose,
}: FieldTypeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [updateFieldType] = useUpdateFieldTypeMutation();
  const [type, setType] = useState(field.type);

  async function submitType(): Promise<void> {
    const { error } = await updateFieldType({ fieldId: field.id, type });
    if (!error) onClose();
  }

  return (
    <BottomSheet
      title={t("categories.fields.type")}
      onClose={onClose}
      footer={
        <>
          {" "}
          {type !== field.type && milestones.length > 0 && (
            <InputError
              message={t("categories.fields.milestoneWarning", { count: milestones.length })}
            />
          )}
          <ActionButton label={t("common.save")} onPress={submitType} />
        </>
      }
    >
      <FieldTypeChoices selectedType={type} onSelect={setType} />
    </BottomSheet>
  );
}

/** While the type cannot change, a press shows the reason instead of the sheet. */
export function FieldTypeRow({ definition }: { definition: FieldDefinition }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { category, field } = definition;
  const [checkFieldValues] = useLazyHasFieldValuesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openSheet(): Promise<void> {
    const { data: hasValues } = await checkFieldValues(field.id);
    if (hasValues) showToast({ kind: "error", message: t("errors.fieldTypeLocked") });
    else if (isActiveSetField(field, category))
      showToast({ kind: "error", message: t("categories.fields.setFieldRequired") });
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ListRow
        label={t("categories.fields.type")}
        value={t(`categories.fields.types.${field.type}.name`)}
        description={t(`categories.fields.types.${field.type}.description`)}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <FieldTypeSheet definition={definition} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
