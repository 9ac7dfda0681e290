import { NotebookIcon } from "phosphor-react-native/src/icons/Notebook";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ui/ActionButton";
import { EmptyListView } from "../ui/EmptyListView";
import { FailureLayout } from "./FailureLayout";

export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureLayout>
      <EmptyListView
        icon={NotebookIcon}
        title={t("common.databaseErrorTitle")}
        message={t("common.databaseErrorMessage")}
      >
        <ActionButton label={t("common.retry")} onPress={onRetry} />
      </EmptyListView>
    </FailureLayout>
  );
}
