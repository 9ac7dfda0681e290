import { DomainError } from "@oftmet/domain";
import { useFormatter } from "../i18n/useFormatter";
import { useDevice } from "../services/DeviceContext";
import { useToast } from "./useToast";

/** Returns a function that shows a thrown `error`, and reports it unless it is a `DomainError`. */
export function useErrorToast(): (error: unknown) => void {
  const { formatError } = useFormatter();
  const { reportError } = useDevice();
  const showToast = useToast();
  return (error) => {
    const isExpected = error instanceof DomainError;
    if (!isExpected) reportError(error);
    showToast({ kind: "error", message: formatError(isExpected ? error : {}) });
  };
}
