import { type FieldDef, fieldDefSchema } from "@oftmet/domain";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { RowGroup } from "../../../ui/RowGroup";
import { useTheme } from "../../../ui/theme";
import { FIELD_TYPE_ICONS } from "./fieldTypeIcons";

interface FieldTypeChoicesProps {
  selectedType: FieldDef["type"];
  onSelect: (type: FieldDef["type"]) => void;
}

export function FieldTypeChoices({ selectedType, onSelect }: FieldTypeChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <RowGroup>
      {fieldDefSchema.shape.type.options.map((type) => {
        const TypeIcon = FIELD_TYPE_ICONS[type];
        return (
          <ChoiceRow
            key={type}
            role="radio"
            label={t(`categories.fields.types.${type}.name`)}
            description={t(`categories.fields.types.${type}.description`)}
            leading={<TypeIcon size={22} weight="duotone" color={palette.accentText} />}
            isChecked={type === selectedType}
            onPress={() => onSelect(type)}
          />
        );
      })}
    </RowGroup>
  );
}
