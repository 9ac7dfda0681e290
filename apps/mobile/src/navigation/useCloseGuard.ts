import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

interface CloseGuard {
  /** True after a blocked attempt to close, until `cancelClose` or `leaveScreen`. */
  isConfirming: boolean;
  cancelClose: () => void;
  /** Runs `navigate` without the guard. The default goes back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** While `isEnabled`, turns the close button and Android's back button into a confirmation. */
export function useCloseGuard(isEnabled: boolean): CloseGuard {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(isEnabled, ({ data }) => {
    if (isBypassedRef.current) navigation.dispatch(data.action);
    else setIsConfirming(true);
  });

  function leaveScreen(navigate?: () => void): void {
    if (isBypassedRef.current) return;
    isBypassedRef.current = true;
    setIsConfirming(false);
    if (navigate) navigate();
    else navigation.goBack();
  }

  return { isConfirming, cancelClose: () => setIsConfirming(false), leaveScreen };
}
