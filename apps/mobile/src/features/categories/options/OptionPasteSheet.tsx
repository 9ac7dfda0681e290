import { type FieldOption, type OptionList, parseOptionList } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../../ui/ActionButton";
import { FormSheet } from "../../../ui/FormSheet";
import { HintText } from "../../../ui/HintText";
import { InputError } from "../../../ui/InputError";
import { LabeledInput } from "../../../ui/LabeledInput";
import { TextButton } from "../../../ui/TextButton";
import { useCreateOptionsMutation } from "./optionEndpoints";
import { OptionListPreview } from "./OptionListPreview";

interface OptionPasteSheetProps {
  fieldId: string;
  existingOptions: FieldOption[];
  onCreated: (optionIds: string[]) => void;
  onClose: () => void;
}

/** Takes a list as text, then previews its options before it saves them. */
export function OptionPasteSheet({
  fieldId,
  existingOptions,
  onCreated,
  onClose,
}: OptionPasteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createOptions] = useCreateOptionsMutation();
  const [text, setText] = useState("");
  // Parsing waits for the Preview button, because a long list is too slow to parse per keystroke.
  const [parsedList, setParsedList] = useState<OptionList | null>(null);
  const entries = parsedList?.entries ?? [];
  const labels = entries.filter(({ isDuplicate }) => !isDuplicate);

  function handleTextChange(newText: string): void {
    setText(newText);
    setParsedList(null);
  }

  function getErrorMessage(): string | null {
    if (!parsedList) return null;
    if (!parsedList.error) return t("categories.paste.listRequired");
    const { code, lineNumber, excerpt, limit } = parsedList.error;
    return t(`categories.paste.errors.${code}`, { lineNumber, excerpt, limit });
  }

  async function submitLabels(): Promise<void> {
    const { data: optionIds } = await createOptions({ fieldId, labels });
    if (optionIds) onCreated(optionIds);
  }

  if (entries.length > 0) {
    return (
      <FormSheet
        hasList
        isDirty
        title={t("categories.paste.preview")}
        onClose={onClose}
        footer={
          <>
            <ActionButton
              label={t("categories.paste.submit", { count: labels.length })}
              blockedReason={labels.length === 0 ? t("categories.paste.nothingNew") : null}
              onPress={submitLabels}
            />
            <TextButton label={t("categories.paste.edit")} onPress={() => setParsedList(null)} />
          </>
        }
      >
        <OptionListPreview entries={entries} />
      </FormSheet>
    );
  }

  return (
    <FormSheet
      title={t("categories.paste.open")}
      isDirty={text.trim() !== ""}
      onClose={onClose}
      footer={
        <>
          <InputError message={getErrorMessage()} />
          <ActionButton
            label={t("categories.paste.preview")}
            onPress={() => setParsedList(parseOptionList(text, existingOptions))}
          />
        </>
      }
    >
      <LabeledInput
        multiline
        autoCorrect={false}
        label={t("categories.paste.inputLabel")}
        placeholder={t("categories.paste.placeholder")}
        defaultValue={text}
        onChangeText={handleTextChange}
        style={styles.input}
      />
      <HintText>{t("categories.paste.hint")}</HintText>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 168 } });
