import { parseBilingualName } from "@oftmet/domain";
import type { FieldCreation } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useValidator } from "../../../i18n/useValidator";
import { useCloseGuard } from "../../../navigation/useCloseGuard";
import { ActionButton } from "../../../ui/ActionButton";
import { BilingualNameInputs, EMPTY_NAME } from "../form/BilingualNameInputs";
import { FormScreen } from "../form/FormScreen";
import { useFormValues } from "../form/useFormValues";
import { useCreateFieldMutation } from "./fieldEndpoints";
import { FieldTypeChoices } from "./FieldTypeChoices";

interface FieldCreationFormProps {
  categoryId: string;
  /** A select field still needs its options. A field of any other type closes the screen. */
  onSelectFieldCreated: (fieldId: string) => void;
}

export function FieldCreationForm({
  categoryId,
  onSelectFieldCreated,
}: FieldCreationFormProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const [createField] = useCreateFieldMutation();
  const { values, updateValues, isDirty } = useFormValues<FieldCreation>({
    ...EMPTY_NAME,
    categoryId,
    type: "text",
  });
  const closeGuard = useCloseGuard(isDirty);

  async function submitForm(): Promise<void> {
    const { data: fieldId } = await createField(values);
    if (!fieldId) return;
    if (values.type === "select") onSelectFieldCreated(fieldId);
    else closeGuard.leaveScreen();
  }

  return (
    <FormScreen
      title={t("categories.fields.newTitle")}
      closeGuard={closeGuard}
      footer={
        <ActionButton
          label={t("categories.fields.create")}
          blockedReason={getErrorMessage(() => parseBilingualName(values))}
          onPress={submitForm}
        />
      }
    >
      <BilingualNameInputs name={values} onChange={updateValues} />
      <FieldTypeChoices selectedType={values.type} onSelect={(type) => updateValues({ type })} />
    </FormScreen>
  );
}
