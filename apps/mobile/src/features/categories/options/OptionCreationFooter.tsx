import type { FieldOption } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../../ui/ActionButton";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { useToast } from "../../../ui/useToast";
import { OptionCreationSheet } from "./OptionCreationSheet";
import { useDeleteOptionsMutation } from "./optionEndpoints";
import { OptionPasteSheet } from "./OptionPasteSheet";

interface OptionCreationFooterProps {
  fieldId: string;
  options: FieldOption[];
}

export function OptionCreationFooter({ fieldId, options }: OptionCreationFooterProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const [deleteOptions] = useDeleteOptionsMutation();
  const [openSheet, setOpenSheet] = useState<"single" | "paste" | null>(null);

  // New options are appended, so they can be out of view.
  function confirmCreation(optionIds: string[]): void {
    setOpenSheet(null);
    showToast({
      kind: "success",
      message: t("categories.paste.added", { count: optionIds.length }),
      action: { label: t("common.undo"), onPress: () => deleteOptions(optionIds) },
    });
  }

  return (
    <ScreenFooter>
      <View style={styles.buttons}>
        <ActionButton
          variant="secondary"
          label={t("categories.paste.open")}
          onPress={() => setOpenSheet("paste")}
          style={styles.button}
        />
        <ActionButton
          label={t("categories.options.add")}
          onPress={() => setOpenSheet("single")}
          style={styles.button}
        />
      </View>
      {openSheet === "single" && (
        <OptionCreationSheet
          fieldId={fieldId}
          otherOptions={options}
          onCreated={(optionId) => confirmCreation([optionId])}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "paste" && (
        <OptionPasteSheet
          fieldId={fieldId}
          existingOptions={options}
          onCreated={confirmCreation}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 12 },
  button: { flex: 1 },
});
