import { DomainError } from "@oftmet/domain";
import { attempt } from "es-toolkit";
import { useFormatter } from "./useFormatter";

/** Returns a function that runs a domain parser and gives its translated error, or null. */
export function useValidator(): (parseInput: () => unknown) => string | null {
  const { formatError } = useFormatter();
  return (parseInput) => {
    const [error] = attempt(parseInput);
    return error instanceof DomainError ? formatError(error) : null;
  };
}
