import { type Category, parseOptionalName, type ProfileChoice } from "@oftmet/domain";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useValidator } from "../../i18n/useValidator";
import { ActionButton } from "../../ui/ActionButton";
import { BottomSheet } from "../../ui/BottomSheet";
import { LabeledInput } from "../../ui/LabeledInput";
import { TextButton } from "../../ui/TextButton";
import { ProfileSheet } from "../profiles/ProfileSheet";

interface ProfileAssignmentSheetProps {
  category: Pick<Category, "id" | "icon">;
  value: ProfileChoice;
  onSelect: (value: ProfileChoice) => unknown;
  onClose: () => void;
}

/** Picks an existing profile, a new one with an optional name, or none. */
export function ProfileAssignmentSheet({
  category,
  value,
  onSelect,
  onClose,
}: ProfileAssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useValidator();
  const [isNaming, setIsNaming] = useState(false);
  const [name, setName] = useState(value.kind === "new" ? value.name : "");
  const nameError = getErrorMessage(() => parseOptionalName(name));

  if (isNaming) {
    return (
      <BottomSheet
        title={t("sightingForm.newProfile")}
        onClose={() => setIsNaming(false)}
        footer={
          <ActionButton
            label={t("common.done")}
            blockedReason={nameError}
            onPress={() => onSelect({ kind: "new", name })}
          />
        }
      >
        <LabeledInput
          autoFocus
          autoCapitalize="words"
          label={t("profiles.name")}
          placeholder={t("sightingForm.profileNamePlaceholder")}
          defaultValue={name}
          onChangeText={setName}
          errorMessage={nameError}
        />
      </BottomSheet>
    );
  }
  return (
    <ProfileSheet
      title={t("sightings.profile")}
      category={category}
      selectedId={value.kind === "existing" ? value.profileId : null}
      onSelect={({ id }) => onSelect({ kind: "existing", profileId: id })}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            variant="secondary"
            icon={PlusIcon}
            label={t("sightingForm.newProfile")}
            onPress={() => setIsNaming(true)}
          />
          {value.kind !== "none" && (
            <TextButton
              label={t("sightings.unassign")}
              onPress={() => onSelect({ kind: "none" })}
            />
          )}
        </>
      }
    />
  );
}
