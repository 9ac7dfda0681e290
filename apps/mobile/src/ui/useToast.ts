import type { Icon } from "phosphor-react-native";
import { createContext } from "react";
import { useRequiredContext } from "../services/useRequiredContext";

export type Toast = { message: string; action?: { label: string; onPress: () => unknown } } & (
  | { kind: "success" | "error" }
  | { kind: "celebration"; title: string; icon: Icon }
);

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "ToastProvider");
}
