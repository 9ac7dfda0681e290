import { type LocalDateTime, parseText, type SightingDraft } from "@oftmet/domain";
import type { CategoryDefinition } from "@oftmet/use-cases";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useValidator } from "../../../i18n/useValidator";
import { useStackNavigation } from "../../../navigation/useStackNavigation";
import { AppTextInput } from "../../../ui/AppTextInput";
import { InputError } from "../../../ui/InputError";
import { RowGroup } from "../../../ui/RowGroup";
import { CategoryInput } from "./CategoryInput";
import { DateTimeRow } from "./DateTimeRow";
import { FieldRow } from "./FieldRow";

interface SightingFormProps {
  draft: SightingDraft;
  onChange: (changes: Partial<SightingDraft>) => void;
  /** The definition of `draft.categoryId`, once it has loaded. */
  definition: CategoryDefinition | undefined;
  /** Shown while `draft.takenAt` is null. */
  originalTakenAt: LocalDateTime | null;
  /** The profile choice and the location card. */
  children: ReactNode;
}

/** The inputs that the entry form and the sighting editor share. */
export function SightingForm({
  draft,
  onChange,
  definition,
  originalTakenAt,
  children,
}: SightingFormProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const navigation = useStackNavigation();

  return (
    <>
      <CategoryInput
        draft={draft}
        onChange={onChange}
        onCreateCategory={() => navigation.navigate("CategoryEditor", {})}
      />
      {children}
      <RowGroup>
        {definition?.fields.map((field) => (
          <FieldRow
            key={field.id}
            field={field}
            value={draft.values[field.id]}
            onChange={(value) => onChange({ values: { ...draft.values, [field.id]: value } })}
          />
        ))}
        <DateTimeRow
          label={t("sightingForm.when")}
          value={draft.takenAt ?? originalTakenAt}
          onChange={(takenAt) => onChange({ takenAt })}
        />
        <View style={styles.note}>
          <AppTextInput
            multiline
            variant="note"
            label={t("sightingForm.note")}
            placeholder={t("sightingForm.notePlaceholder")}
            defaultValue={draft.note}
            onChangeText={(note) => onChange({ note })}
            style={styles.noteInput}
          />
          <InputError message={getErrorMessage(() => parseText(draft.note))} />
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: 14 },
  noteInput: { minHeight: 88, maxHeight: 220, padding: 0 },
});
