import type { NegativeSummary } from "@oftmet/use-cases";
import { useIsFocused } from "@react-navigation/native";
import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../ui/ActionButton";
import { EmptyListView } from "../../ui/EmptyListView";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { TextButton } from "../../ui/TextButton";
import { usePhotoPicker } from "../capture/usePhotoPicker";
import { buildNegativeListItems } from "./buildNegativeListItems";
import { NegativeDayHeading } from "./NegativeDayHeading";
import { useListNegativesQuery } from "./negativeEndpoints";
import { NegativeRow } from "./NegativeRow";
import { NegativeSelectionFooter } from "./NegativeSelectionFooter";
import { useBatchImport } from "./useBatchImport";
import { type NegativeSelection, useNegativeSelection } from "./useNegativeSelection";

interface NegativeListProps {
  negatives: NegativeSummary[];
  selection: NegativeSelection;
  onImportPress: () => Promise<void>;
}

function NegativeList({ negatives, selection, onImportPress }: NegativeListProps): ReactNode {
  const { t } = useTranslation();
  const items = buildNegativeListItems(negatives);
  const importAction = { icon: ImagesIcon, label: t("negatives.import"), onPress: onImportPress };

  if (negatives.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyListView
          icon={FilmStripIcon}
          title={t("negatives.emptyTitle")}
          message={t("negatives.emptyMessage")}
        >
          <ActionButton {...importAction} />
        </EmptyListView>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenList
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === "heading" ? (
            <NegativeDayHeading date={item.date} negatives={item.negatives} selection={selection} />
          ) : (
            <NegativeRow negatives={item.negatives} selection={selection} />
          )
        }
        ListHeaderComponent={
          <ActionButton {...importAction} variant="secondary" style={styles.importButton} />
        }
      />
      {selection.isActive && (
        <NegativeSelectionFooter negatives={negatives} selection={selection} />
      )}
    </>
  );
}

export function NegativeListScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const selection = useNegativeSelection();
  const { importBatch, isImporting, importOverlay } = useBatchImport(selection.startSelection);
  const { pickPhotos, permissionSheet } = usePhotoPicker({
    allowsMultiple: true,
    onPicked: importBatch,
  });
  // A skipped query keeps its last data, so autosaves and imported photos do not each reload it.
  const query = useListNegativesQuery(undefined, { skip: !isFocused || isImporting });

  return (
    <Screen
      title={t("negatives.title")}
      actions={
        query.data?.length ? (
          <TextButton
            label={t(selection.isActive ? "common.done" : "negatives.select")}
            onPress={
              selection.isActive ? selection.endSelection : () => selection.startSelection([])
            }
            style={styles.headerButton}
          />
        ) : null
      }
    >
      <QueryView query={query}>
        {(negatives) => (
          <NegativeList negatives={negatives} selection={selection} onImportPress={pickPhotos} />
        )}
      </QueryView>
      {permissionSheet}
      {importOverlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButton: { marginBottom: 8 },
  headerButton: { paddingHorizontal: 10 },
});
