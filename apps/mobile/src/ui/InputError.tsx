import type { ReactNode } from "react";
import { AppText } from "./AppText";

/** Renders nothing without a `message`. */
export function InputError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="dangerText">
      {message}
    </AppText>
  );
}
