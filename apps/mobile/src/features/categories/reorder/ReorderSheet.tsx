import { type MoveDirection, normalizeSearchText } from "@oftmet/domain";
import type { MoveRequest } from "@oftmet/use-cases";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { AppText } from "../../../ui/AppText";
import { BottomSheet } from "../../../ui/BottomSheet";
import { ChoiceRow } from "../../../ui/ChoiceRow";
import { FilterInput } from "../../../ui/FilterInput";
import { isLongList } from "../../../ui/isLongList";
import { ListCardCell } from "../../../ui/ListCardCell";
import { useToast } from "../../../ui/useToast";
import { MoveButtons } from "./MoveButtons";

export interface ReorderSheetProps {
  title: string;
  items: { id: string; label: string }[];
  onMove: (request: MoveRequest) => Promise<unknown>;
  onClose: () => void;
}

/** Moves the selected item with buttons that stay in place, and saves each move at once. */
export function ReorderSheet({ title, items, onMove, onClose }: ReorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const listRef = useRef<FlashListRef<(typeof items)[number]>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = items.findIndex(({ id }) => id === selectedId);
  const selectedItem = items[selectedIndex];
  const positionText =
    selectedItem &&
    t("categories.reorder.position", {
      label: selectedItem.label,
      position: selectedIndex + 1,
      itemCount: items.length,
    });

  useEffect(() => {
    if (!positionText) return;
    AccessibilityInfo.announceForAccessibility(positionText);
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: true,
    });
  }, [positionText, selectedIndex]);

  function selectFirstMatch(text: string): void {
    const searchText = normalizeSearchText(text).trim();
    if (searchText === "") return;
    const match = items.find(({ label }) => normalizeSearchText(label).includes(searchText));
    setSelectedId(match?.id ?? null);
  }

  async function moveSelection(direction: MoveDirection): Promise<void> {
    if (selectedItem) await onMove({ id: selectedItem.id, direction });
    else showToast({ kind: "error", message: t("categories.reorder.prompt") });
  }

  return (
    <BottomSheet
      hasList
      title={title}
      onClose={onClose}
      footer={
        <>
          <AppText variant="caption" color="secondaryText" isCentered numberOfLines={2}>
            {positionText ?? t("categories.reorder.prompt")}
          </AppText>
          <MoveButtons
            canMoveUp={selectedIndex > 0}
            canMoveDown={selectedIndex >= 0 && selectedIndex < items.length - 1}
            onMove={moveSelection}
          />
        </>
      }
    >
      {isLongList(items) && <FilterInput onChangeText={selectFirstMatch} />}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <ListCardCell index={index} itemCount={items.length}>
            <ChoiceRow
              role="radio"
              label={item.label}
              isChecked={item.id === selectedId}
              onPress={() => setSelectedId(item.id)}
            />
          </ListCardCell>
        )}
      />
    </BottomSheet>
  );
}
