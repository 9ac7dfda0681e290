import { type FieldDef, type MilestoneInput, parseThreshold } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useValidator } from "../../../i18n/useValidator";
import { Card } from "../../../ui/Card";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { HintText } from "../../../ui/HintText";
import { InputRow } from "../../../ui/InputRow";
import { RowGroup } from "../../../ui/RowGroup";
import { SegmentedControl } from "../../../ui/SegmentedControl";

interface TriggerInputProps {
  values: MilestoneInput;
  onChange: (changes: Partial<MilestoneInput>) => void;
}

interface MilestoneTriggerInputsProps extends TriggerInputProps {
  boolFields: FieldDef[];
}

function ThresholdInput({ values, onChange }: TriggerInputProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  return (
    <Card>
      <InputRow
        label={t("categories.milestones.threshold")}
        placeholder={t("sightingForm.valuePlaceholder")}
        inputMode="numeric"
        defaultValue={values.threshold}
        onChangeText={(threshold) => onChange({ threshold })}
        errorMessage={
          values.threshold === "" ? null : getErrorMessage(() => parseThreshold(values.threshold))
        }
      />
    </Card>
  );
}

function BoolFieldChoices({
  values,
  boolFields,
  onChange,
}: MilestoneTriggerInputsProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  if (boolFields.length === 0)
    return <HintText>{t("categories.milestones.noBoolFields")}</HintText>;
  return (
    <RowGroup>
      {boolFields.map((field) => (
        <ChoiceRow
          key={field.id}
          role="radio"
          label={t("categories.milestones.fieldTrueSummary", { fieldName: formatName(field) })}
          isChecked={field.id === values.fieldId}
          onPress={() => onChange({ fieldId: field.id })}
        />
      ))}
    </RowGroup>
  );
}

export function MilestoneTriggerInputs({
  values,
  boolFields,
  onChange,
}: MilestoneTriggerInputsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        segments={[
          { value: "meetCount", label: t("categories.milestones.triggerTypes.meetCount") },
          { value: "fieldTrue", label: t("categories.milestones.triggerTypes.fieldTrue") },
        ]}
        selectedValue={values.triggerType}
        onSelect={(triggerType) => onChange({ triggerType })}
      />
      {values.triggerType === "meetCount" ? (
        <ThresholdInput values={values} onChange={onChange} />
      ) : (
        <BoolFieldChoices values={values} boolFields={boolFields} onChange={onChange} />
      )}
    </>
  );
}
