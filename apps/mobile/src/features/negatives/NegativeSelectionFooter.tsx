import { EMPTY_DRAFT } from "@oftmet/domain";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../ui/ActionButton";
import { AppText } from "../../ui/AppText";
import { DeletionSheet } from "../../ui/DeletionSheet";
import { IconButton } from "../../ui/IconButton";
import { ScreenFooter } from "../../ui/ScreenFooter";
import { TextButton } from "../../ui/TextButton";
import { createThemedStyles } from "../../ui/theme";
import { RADIUS } from "../../ui/tokens";
import { useToast } from "../../ui/useToast";
import { BatchSaveSheet } from "./BatchSaveSheet";
import { useDeleteNegativesMutation, useLazyListDraftGroupsQuery } from "./negativeEndpoints";
import type { NegativeSelection } from "./useNegativeSelection";

interface NegativeSelectionFooterProps {
  /** Every negative, selected or not. */
  negativeIds: string[];
  selection: NegativeSelection;
}

export function NegativeSelectionFooter({
  negativeIds,
  selection,
}: NegativeSelectionFooterProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const showToast = useToast();
  const [deleteNegatives] = useDeleteNegativesMutation();
  const [listDraftGroups, { data: draftGroups = [] }] = useLazyListDraftGroupsQuery();
  const [openSheet, setOpenSheet] = useState<"save" | "delete" | null>(null);
  // Held here, so that closing the sheet to change the selection keeps what was typed.
  const [batchDraft, setBatchDraft] = useState(EMPTY_DRAFT);
  const selectedIds = negativeIds.filter((id) => selection.includesAll([id]));
  const selectedCount = selectedIds.length;
  const blockedReason = selectedCount === 0 ? t("negatives.selectionRequired") : null;

  async function openSaveSheet(): Promise<void> {
    await listDraftGroups(selectedIds).unwrap();
    setOpenSheet("save");
  }

  function handleDeleted(): void {
    showToast({ kind: "success", message: t("negatives.deleted", { count: selectedCount }) });
    selection.endSelection();
  }

  return (
    <ScreenFooter>
      <View style={[styles.row, styles.statusRow]}>
        <AppText
          aria-live="polite"
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}
          style={styles.flexible}
        >
          {t("negatives.selectedCount", { selectedCount, totalCount: negativeIds.length })}
        </AppText>
        <TextButton
          label={t(
            selectedCount === negativeIds.length ? "negatives.deselectAll" : "negatives.selectAll",
          )}
          onPress={() => selection.toggleAll(negativeIds)}
          style={styles.selectAllButton}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.deleteButton}>
          <IconButton
            icon={TrashIcon}
            label={t("common.delete")}
            blockedReason={blockedReason}
            onPress={() => setOpenSheet("delete")}
          />
        </View>
        <ActionButton
          icon={LightningIcon}
          label={
            selectedCount === 0
              ? t("negatives.batchSave")
              : t("negatives.batchSaveSelected", { selectedCount })
          }
          blockedReason={blockedReason}
          onPress={openSaveSheet}
          style={styles.flexible}
        />
      </View>
      {openSheet === "save" && (
        <BatchSaveSheet
          negativeIds={selectedIds}
          draftGroups={draftGroups}
          draft={batchDraft}
          onChange={(changes) => setBatchDraft({ ...batchDraft, ...changes })}
          onSaved={selection.endSelection}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "delete" && (
        <DeletionSheet
          title={t("negatives.deleteTitle", { count: selectedCount })}
          message={t("negatives.deleteMessage", { count: selectedCount })}
          onConfirm={() => deleteNegatives(selectedIds)}
          onDeleted={handleDeleted}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  statusRow: { marginTop: -12, marginBottom: -8 },
  flexible: { flex: 1 },
  selectAllButton: { maxWidth: "60%" },
  deleteButton: { padding: 3, borderRadius: RADIUS.control, backgroundColor: palette.highlight },
}));
