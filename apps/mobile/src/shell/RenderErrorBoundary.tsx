import { BandaidsIcon } from "phosphor-react-native/src/icons/Bandaids";
import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ui/ActionButton";
import { EmptyListView } from "../ui/EmptyListView";
import { FailureLayout } from "./FailureLayout";

function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureLayout>
      <EmptyListView
        icon={BandaidsIcon}
        title={t("common.renderErrorTitle")}
        message={t("common.renderErrorMessage")}
      >
        <ActionButton label={t("common.retry")} onPress={onRetry} />
      </EmptyListView>
    </FailureLayout>
  );
}

export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
