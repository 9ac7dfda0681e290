import { isActiveSetField } from "@oftmet/domain";
import type { FieldDefinition } from "@oftmet/use-cases";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { useStackNavigation } from "../../../navigation/useStackNavigation";
import { DeletionSheet } from "../../../ui/DeletionSheet";
import { IconButton } from "../../../ui/IconButton";
import { useDeleteFieldMutation } from "./fieldEndpoints";

export function FieldDeletionButton({ definition }: { definition: FieldDefinition }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useStackNavigation();
  const [deleteField] = useDeleteFieldMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { category, field, milestones } = definition;

  const paragraphs: string[] = [t("categories.fields.deleteMessage")];
  if (milestones.length > 0)
    paragraphs.push(t("categories.fields.milestoneWarning", { count: milestones.length }));

  return (
    <>
      <IconButton
        icon={TrashIcon}
        label={t("categories.fields.delete")}
        blockedReason={
          isActiveSetField(field, category) ? t("categories.fields.setFieldRequired") : null
        }
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeletionSheet
          title={t("categories.deleteTitle", { name: formatName(field) })}
          message={paragraphs.join("\n\n")}
          onConfirm={() => deleteField(field.id)}
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
