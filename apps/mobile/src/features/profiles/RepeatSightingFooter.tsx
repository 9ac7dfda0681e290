import type { FieldValues } from "@oftmet/domain";
import type { CategoryDefinition } from "@oftmet/use-cases";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../i18n/useFormatter";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { CheckIndicator } from "../../ui/CheckIndicator";
import { HorizontalScrollRow } from "../../ui/HorizontalScrollRow";
import { PressTarget } from "../../ui/PressTarget";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { MIN_TARGET_SIZE } from "../../ui/tokens";
import { useRepeatSighting } from "./useRepeatSighting";

interface RepeatSightingFooterProps {
  definition: CategoryDefinition;
  profileIds: string[];
  onSaved: () => void;
}

/** Saves a sighting of each of `profileIds`, with the category's yes/no fields. */
export function RepeatSightingFooter({
  definition: { category, fields },
  profileIds,
  onSaved,
}: RepeatSightingFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const saveRepeatSighting = useRepeatSighting();
  const [values, setValues] = useState<FieldValues>({});
  const booleanFields = fields.filter(({ type }) => type === "bool");
  const hasSelection = profileIds.length > 0;

  async function saveSightings(): Promise<void> {
    const isSaved = await saveRepeatSighting({ categoryId: category.id, profileIds, values });
    if (isSaved) onSaved();
  }

  return (
    <ScreenFooter>
      {booleanFields.length > 0 && (
        <HorizontalScrollRow>
          {booleanFields.map((field) => {
            const isChecked = values[field.id] === true;
            return (
              <PressTarget
                key={field.id}
                role="checkbox"
                label={formatName(field)}
                aria-checked={isChecked}
                onPress={() => setValues({ ...values, [field.id]: !isChecked })}
                style={styles.checkbox}
              >
                <CheckIndicator isChecked={isChecked} />
                <AppText variant="label">{formatName(field)}</AppText>
              </PressTarget>
            );
          })}
        </HorizontalScrollRow>
      )}
      <ActionButton
        label={
          hasSelection
            ? t("profiles.repeat.save", { count: profileIds.length })
            : t("profiles.repeat.saveWithoutCount")
        }
        blockedReason={hasSelection ? null : t("profiles.repeat.selectionRequired")}
        onPress={saveSightings}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingRight: 12,
  },
});
