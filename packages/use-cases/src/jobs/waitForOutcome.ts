export type Outcome<Result> = Result | "aborted" | "failed" | "timedOut";

/** Resolves as soon as `request` settles, `timeoutMs` passes or `signal` aborts. Never rejects. */
export function waitForOutcome<Result extends object | null>(
  request: Promise<Result>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Outcome<Result>> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolveOutcome("timedOut"), timeoutMs);
    const handleAbort = (): void => resolveOutcome("aborted");

    function resolveOutcome(outcome: Outcome<Result>): void {
      clearTimeout(timeoutId);
      signal.removeEventListener("abort", handleAbort);
      resolve(outcome);
    }

    signal.addEventListener("abort", handleAbort);
    request.then(resolveOutcome, () => resolveOutcome("failed"));
    if (signal.aborted) handleAbort();
  });
}
