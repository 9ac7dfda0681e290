import { FilmStripIcon } from "phosphor-react-native/src/icons/FilmStrip";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getPagingProps } from "../../store/paging";
import { ActionButton } from "../../ui/ActionButton";
import { EmptyListView } from "../../ui/EmptyListView";
import { LoadErrorView } from "../../ui/LoadErrorView";
import { QueryView } from "../../ui/QueryView";
import { Screen } from "../../ui/Screen";
import { ScreenList } from "../../ui/ScreenList";
import { ScreenScrollView } from "../../ui/ScreenScrollView";
import { TextButton } from "../../ui/TextButton";
import { usePhotoPicker } from "../capture/usePhotoPicker";
import { buildNegativeListItems } from "./buildNegativeListItems";
import { NegativeDayHeading } from "./NegativeDayHeading";
import { useListNegativeIdsQuery, useListNegativesInfiniteQuery } from "./negativeEndpoints";
import { NegativeRow } from "./NegativeRow";
import { NegativeSelectionFooter } from "./NegativeSelectionFooter";
import { useBatchImport } from "./useBatchImport";
import { useNegativeSelection } from "./useNegativeSelection";

export function NegativeListScreen(): ReactNode {
  const { t } = useTranslation();
  const selection = useNegativeSelection();
  const { importBatch, isImporting, importOverlay } = useBatchImport(selection.startSelection);
  const { pickPhotos, permissionSheet } = usePhotoPicker({
    allowsMultiple: true,
    onPicked: importBatch,
  });
  // A skipped query keeps its last data, so the imported photos do not each reload it.
  const query = useListNegativesInfiniteQuery(undefined, { skip: isImporting });
  const idsQuery = useListNegativeIdsQuery(undefined, {
    skip: isImporting || !selection.isActive,
  });
  const items = buildNegativeListItems(query.data?.pages ?? []);
  const importAction = { icon: ImagesIcon, label: t("negatives.import"), onPress: pickPhotos };

  function renderEmptyList(): ReactNode {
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

  function renderList(): ReactNode {
    if (idsQuery.error) return <LoadErrorView error={idsQuery.error} onRetry={idsQuery.refetch} />;
    return (
      <>
        <ScreenList
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) =>
            item.kind === "heading" ? (
              <NegativeDayHeading
                date={item.date}
                negativeIds={item.negativeIds}
                selection={selection}
              />
            ) : (
              <NegativeRow negatives={item.negatives} selection={selection} />
            )
          }
          ListHeaderComponent={
            <ActionButton {...importAction} variant="secondary" style={styles.importButton} />
          }
          {...getPagingProps(query)}
        />
        {selection.isActive && idsQuery.data && (
          <NegativeSelectionFooter negativeIds={idsQuery.data} selection={selection} />
        )}
      </>
    );
  }

  return (
    <Screen
      title={t("negatives.title")}
      actions={
        items.length > 0 ? (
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
      <QueryView query={query}>{items.length > 0 ? renderList : renderEmptyList}</QueryView>
      {permissionSheet}
      {importOverlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  importButton: { marginBottom: 8 },
  headerButton: { paddingHorizontal: 10 },
});
