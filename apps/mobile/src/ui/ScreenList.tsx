import { useIsFocused } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { useScreenLayout } from "./Screen";
import { SCREEN_PADDING } from "./tokens";

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  "onScroll" | "contentContainerStyle"
> {
  ref?: Ref<FlashListRef<Item>>;
  /** The padding that each cell has of its own, which is subtracted from the screen padding. */
  cellPadding?: number;
}

/** The padded, virtualized body of a `Screen`. */
export function ScreenList<Item>({ cellPadding = 0, ...props }: ScreenListProps<Item>): ReactNode {
  const { topInset, bottomInset, onScroll } = useScreenLayout();
  // A covered list can measure its rows as empty, and would then page through the whole journal.
  const isFocused = useIsFocused();
  const padding = SCREEN_PADDING - cellPadding;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      onScroll={onScroll}
      onStartReached={isFocused ? props.onStartReached : undefined}
      onEndReached={isFocused ? props.onEndReached : undefined}
      contentContainerStyle={{
        // An empty list centers its empty state.
        flexGrow: props.data?.length ? 0 : 1,
        paddingTop: topInset + padding,
        paddingBottom: bottomInset + padding,
        paddingHorizontal: padding,
      }}
    />
  );
}
