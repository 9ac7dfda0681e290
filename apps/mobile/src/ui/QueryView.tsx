import { useIsFocused } from "@react-navigation/native";
import { WindIcon } from "phosphor-react-native/src/icons/Wind";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../i18n/useFormatter";
import { EmptyListView } from "./EmptyListView";
import { LoadErrorView } from "./LoadErrorView";
import { LoadingSkeleton } from "./LoadingSkeleton";
import { ScreenScrollView } from "./ScreenScrollView";

interface QueryViewProps<Data> {
  query: { data?: Data; error?: { code?: string }; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the body of a `Screen` from `query`, or its loading, failed or deleted state. */
export function QueryView<Data>({
  query: { data, error, refetch },
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { formatError } = useFormatter();
  // A screen that deleted its own row keeps its content during the closing transition.
  const isFocused = useIsFocused();
  const isDeleted = error?.code === "notFound" && isFocused;

  // Loaded content stays mounted after a failed refetch, because it can hold unsaved input.
  if (data !== undefined && !isDeleted) return children(data);

  return (
    <ScreenScrollView>
      {!error && <LoadingSkeleton />}
      {error?.code === "notFound" && (
        <EmptyListView
          icon={WindIcon}
          title={t("common.notFoundTitle")}
          message={formatError(error)}
        />
      )}
      {error && error.code !== "notFound" && <LoadErrorView error={error} onRetry={refetch} />}
    </ScreenScrollView>
  );
}
