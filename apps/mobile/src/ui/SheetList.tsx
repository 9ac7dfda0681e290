import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { LoadErrorView } from "./LoadErrorView";

interface SheetListProps<Item> extends FlashListProps<Item> {
  /** The source of `data`, when loading it can fail. */
  query?: { error?: { code?: string }; refetch: () => unknown };
}

/** The virtualized list of a `BottomSheet` with `hasList`, usually below a `FilterInput`. */
export function SheetList<Item extends { id: string }>({
  query,
  ...props
}: SheetListProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (query?.error) return <LoadErrorView error={query.error} onRetry={query.refetch} />;
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        props.data && (
          <AppText variant="detail" color="secondaryText" isCentered style={styles.emptyText}>
            {t("common.noMatches")}
          </AppText>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ emptyText: { paddingVertical: 32 } });
