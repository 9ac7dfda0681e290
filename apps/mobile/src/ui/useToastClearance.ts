import { useIsFocused } from "@react-navigation/native";
import { createContext, type Dispatch, type SetStateAction, useEffect } from "react";
import { useRequiredContext } from "../services/useRequiredContext";

export const BottomBarCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Keeps toasts above the calling bottom bar while its screen is focused. */
export function useToastClearance(): void {
  const setBottomBarCount = useRequiredContext(BottomBarCountContext, "ToastProvider");
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    setBottomBarCount((count) => count + 1);
    return () => setBottomBarCount((count) => count - 1);
  }, [isFocused, setBottomBarCount]);
}
