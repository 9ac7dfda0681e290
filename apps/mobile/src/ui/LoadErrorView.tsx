import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../i18n/useFormatter";
import { ActionButton } from "./ActionButton";
import { EmptyListView } from "./EmptyListView";

interface LoadErrorViewProps {
  error: { code?: string };
  onRetry: () => unknown;
}

export function LoadErrorView({ error, onRetry }: LoadErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatLoadError } = useFormatter();
  return (
    <EmptyListView
      icon={WarningCircleIcon}
      title={t("common.loadErrorTitle")}
      message={formatLoadError(error)}
    >
      <ActionButton label={t("common.retry")} onPress={onRetry} />
    </EmptyListView>
  );
}
