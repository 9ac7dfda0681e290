import { type FieldOption, filterOptions } from "@oftmet/domain";
import type { FieldWithOptions } from "@oftmet/use-cases";
import { Picker } from "@react-native-picker/picker";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../../i18n/useFormatter";
import { ActionButton } from "../../../ui/ActionButton";
import { AppText } from "../../../ui/AppText";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Card } from "../../../ui/Card";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { FilterInput } from "../../../ui/FilterInput";
import { isLongList } from "../../../ui/isLongList";
import { SheetList } from "../../../ui/SheetList";
import { createThemedStyles, useTheme } from "../../../ui/theme";
import { TEXT_VARIANTS } from "../../../ui/tokens";
import { OptionCreationSheet } from "../../categories/options/OptionCreationSheet";

/** An empty `selectedId` means no option. */
interface OptionChoiceProps {
  selectedId: string;
  onSelect: (optionId: string) => void;
}

interface OptionSheetProps extends OptionChoiceProps {
  field: FieldWithOptions;
  onClose: () => void;
}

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

  if (options.length === 0) {
    return (
      <AppText variant="detail" color="secondaryText">
        {t("categories.options.emptyTitle")}
      </AppText>
    );
  }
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

function OptionList({
  options,
  selectedId,
  onSelect,
}: OptionChoiceProps & { options: FieldOption[] }): ReactNode {
  const { formatOption } = useFormatter();
  return (
    <SheetList
      data={options}
      renderItem={({ item }) => (
        <ChoiceRow
          role="radio"
          label={formatOption(item)}
          isChecked={item.id === selectedId}
          onPress={() => onSelect(item.id === selectedId ? "" : item.id)}
        />
      )}
    />
  );
}

/** Chooses or adds an option. A long list is searchable, and a short one uses the system picker. */
export function OptionSheet({ field, selectedId, onSelect, onClose }: OptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const title = useFormatter().formatName(field);
  const [filterText, setFilterText] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const options = field.options.filter(
    ({ id, deletedAt }) => deletedAt === null || id === selectedId,
  );
  const isSearchable = isLongList(options);
  const matches = filterOptions(options, filterText);

  function selectAndClose(optionId: string): void {
    onSelect(optionId);
    onClose();
  }

  const footer = (
    <>
      <ActionButton
        variant="secondary"
        icon={PlusIcon}
        label={
          isSearchable && matches.length === 0
            ? t("categories.options.addNamed", { label: filterText })
            : t("categories.options.add")
        }
        onPress={() => setIsCreating(true)}
      />
      {!isSearchable && <ActionButton label={t("common.done")} onPress={onClose} />}
    </>
  );

  return (
    <>
      <BottomSheet title={title} onClose={onClose} hasList={isSearchable} footer={footer}>
        {isSearchable ? (
          <>
            <FilterInput onChangeText={(text) => setFilterText(text.trim())} />
            <OptionList options={matches} selectedId={selectedId} onSelect={selectAndClose} />
          </>
        ) : (
          <OptionPicker
            label={title}
            options={options}
            selectedId={selectedId}
            onSelect={onSelect}
          />
        )}
      </BottomSheet>
      {isCreating && (
        <OptionCreationSheet
          fieldId={field.id}
          initialText={filterText}
          onCreated={selectAndClose}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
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
