import type { ReactNode } from "react";
import type { useCloseGuard } from "../../../navigation/useCloseGuard";
import { DiscardSheet } from "../../../ui/DiscardSheet";
import { Screen } from "../../../ui/Screen";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { ScreenScrollView } from "../../../ui/ScreenScrollView";

interface FormScreenProps {
  title: string;
  closeGuard: ReturnType<typeof useCloseGuard>;
  footer: ReactNode;
  children: ReactNode;
}

/** A `Screen` that asks whether to discard its input when `closeGuard` blocks it from closing. */
export function FormScreen({ title, closeGuard, footer, children }: FormScreenProps): ReactNode {
  const { isConfirming, cancelClose, leaveScreen } = closeGuard;
  return (
    <Screen title={title} dismissIcon="close">
      <ScreenScrollView>{children}</ScreenScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
      {isConfirming && <DiscardSheet onDiscard={() => leaveScreen()} onClose={cancelClose} />}
    </Screen>
  );
}
