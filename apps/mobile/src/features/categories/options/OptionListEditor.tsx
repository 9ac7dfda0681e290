import { type FieldOption, filterOptions } from "@oftmet/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../../i18n/useFormatter";
import { Card } from "../../../ui/Card";
import { DeletionRow } from "../../../ui/DeletionRow";
import { EmptyListView } from "../../../ui/EmptyListView";
import { FilterInput } from "../../../ui/FilterInput";
import { isLongList } from "../../../ui/isLongList";
import { ListCardCell } from "../../../ui/ListCardCell";
import { ListRow } from "../../../ui/ListRow";
import { ScreenList } from "../../../ui/ScreenList";
import { FIELD_TYPE_ICONS } from "../fields/fieldTypeIcons";
import { EditorSection } from "../form/EditorSection";
import { ReorderButton } from "../reorder/ReorderButton";
import { OptionCreationFooter } from "./OptionCreationFooter";
import { OptionEditorSheet } from "./OptionEditorSheet";
import { useDeleteOptionsMutation, useMoveOptionMutation } from "./optionEndpoints";

interface OptionListEditorProps {
  fieldId: string;
  options: FieldOption[];
  /** Scrolls with the list, above it. */
  header: ReactNode;
}

function OptionRow({ option, onPress }: { option: FieldOption; onPress: () => void }): ReactNode {
  const label = useFormatter().formatOption(option);
  const otherLabel = [option.labelEn, option.labelZh].find((text) => text !== label);
  return <ListRow label={label} value={otherLabel} onPress={onPress} />;
}

function OptionListHeading({ options }: { options: FieldOption[] }): ReactNode {
  const { t } = useTranslation();
  const { formatOption } = useFormatter();
  const [moveOption] = useMoveOptionMutation();
  return (
    <EditorSection
      title={t("categories.options.count", { count: options.length })}
      action={
        <ReorderButton
          title={t("categories.reorder.optionsTitle")}
          items={options.map((option) => ({ id: option.id, label: formatOption(option) }))}
          onMove={moveOption}
        />
      }
    />
  );
}

function BulkDeletionRow({ options }: { options: FieldOption[] }): ReactNode {
  const { t } = useTranslation();
  const [deleteOptions] = useDeleteOptionsMutation();
  return (
    <Card style={styles.deletionRow}>
      <DeletionRow
        label={t("categories.options.removeAll")}
        title={t("categories.options.removeAllTitle", { optionCount: options.length })}
        message={t("categories.options.removeAllMessage")}
        confirmLabel={t("categories.options.confirmRemoval")}
        onConfirm={() => deleteOptions(options.map(({ id }) => id))}
      />
    </Card>
  );
}

/** The body and the footer of the `Screen` of a select field. */
export function OptionListEditor({ fieldId, options, header }: OptionListEditorProps): ReactNode {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState("");
  const [editedOption, setEditedOption] = useState<FieldOption | null>(null);
  const matches = filterOptions(options, filterText);
  const isFiltered = filterText !== "";
  const isEmpty = options.length === 0;

  // The search input comes first, and the settings hide during a search, to keep matches above the keyboard.
  const listHeader = (
    <View style={[styles.header, isFiltered && styles.filteredHeader]}>
      {(isLongList(options) || isFiltered) && (
        <FilterInput placeholder={t("categories.options.search")} onChangeText={setFilterText} />
      )}
      {!isFiltered && header}
      {!isFiltered && !isEmpty && <OptionListHeading options={options} />}
    </View>
  );

  return (
    <>
      <ScreenList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardCell index={index} itemCount={matches.length}>
            <OptionRow option={item} onPress={() => setEditedOption(item)} />
          </ListCardCell>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyListView
            icon={FIELD_TYPE_ICONS.select}
            title={isEmpty ? t("categories.options.emptyTitle") : t("common.noMatches")}
            message={isEmpty ? t("categories.options.emptyMessage") : undefined}
          />
        }
        ListFooterComponent={
          options.length > 1 && !isFiltered ? <BulkDeletionRow options={options} /> : null
        }
      />
      <OptionCreationFooter fieldId={fieldId} options={options} />
      {editedOption && (
        <OptionEditorSheet
          option={editedOption}
          otherOptions={options.filter(({ id }) => id !== editedOption.id)}
          onClose={() => setEditedOption(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16 },
  filteredHeader: { marginBottom: 16 },
  deletionRow: { marginTop: 16 },
});
