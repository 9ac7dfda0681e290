import { type FieldOption, normalizeSearchText } from "@oftmet/domain";
import type { FieldWithOptions } from "@oftmet/use-cases";
import { Picker } from "@react-native-picker/picker";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { ActionButton } from "../../../ui/ActionButton";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Card } from "../../../ui/Card";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { FilterInput } from "../../../ui/FilterInput";
import { SheetList } from "../../../ui/SheetList";
import { createThemedStyles, useTheme } from "../../../ui/theme";
import { TEXT_VARIANTS } from "../../../ui/tokens";

/** An empty `selectedId` means no option. */
interface OptionChoiceProps {
  selectedId: string;
  onSelect: (optionId: string) => void;
}

/** A field with more options shows a filtered list instead of the system picker. */
const MAX_PICKER_OPTION_COUNT = 20;

function OptionPicker({
  label,
  options,
  selectedId,
  onSelect,
}: OptionChoiceProps & { label: string; options: FieldOption[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { formatOption } = useFormatter();
  return (
    <Card>
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedId}
        onValueChange={(optionId) => onSelect(optionId)}
        dropdownIconColor={palette.text}
        style={styles.picker}
        itemStyle={styles.pickerItem}
      >
        <Picker.Item label={t("sightingForm.noOption")} value="" />
        {options.map((option) => (
          <Picker.Item key={option.id} label={formatOption(option)} value={option.id} />
        ))}
      </Picker>
    </Card>
  );
}

function FilteredOptionList({
  options,
  selectedId,
  onSelect,
}: OptionChoiceProps & { options: FieldOption[] }): ReactNode {
  const { formatOption } = useFormatter();
  const [filterText, setFilterText] = useState("");
  const searchText = normalizeSearchText(filterText).trim();
  const matches = options.filter(({ labelEn, labelZh }) =>
    normalizeSearchText(`${labelEn}\n${labelZh}`).includes(searchText),
  );
  return (
    <>
      <FilterInput onChangeText={setFilterText} />
      <SheetList
        data={matches}
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            label={formatOption(item)}
            isChecked={item.id === selectedId}
            onPress={() => onSelect(item.id === selectedId ? "" : item.id)}
          />
        )}
      />
    </>
  );
}

export function OptionSheet({
  field,
  selectedId,
  onSelect,
  onClose,
}: OptionChoiceProps & { field: FieldWithOptions; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = useFormatter().formatName(field);
  const options = field.options.filter(
    ({ id, deletedAt }) => deletedAt === null || id === selectedId,
  );

  function selectAndClose(optionId: string): void {
    onSelect(optionId);
    onClose();
  }

  if (options.length > MAX_PICKER_OPTION_COUNT) {
    return (
      <BottomSheet title={title} onClose={onClose} hasList>
        <FilteredOptionList options={options} selectedId={selectedId} onSelect={selectAndClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<ActionButton label={t("common.done")} onPress={onClose} />}
    >
      <OptionPicker label={title} options={options} selectedId={selectedId} onSelect={onSelect} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  picker: {
    ...TEXT_VARIANTS.body,
    minHeight: 56,
    marginHorizontal: 10,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.card,
  },
  pickerItem: { color: palette.text },
}));
