export type Outcome<Value> =
  | { status: "resolved"; value: Value }
  | { status: "failed"; error: unknown }
  | { status: "timedOut" | "aborted" };

interface WaitOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Resolves as soon as `request` settles, `timeoutMs` passes or `signal` aborts. Never rejects. */
export function waitForOutcome<Value>(
  request: Promise<Value>,
  { timeoutMs, signal }: WaitOptions,
): Promise<Outcome<Value>> {
  return new Promise((resolve) => {
    const handleAbort = (): void => resolveOutcome({ status: "aborted" });
    const handleTimeout = (): void => resolveOutcome({ status: "timedOut" });
    const timeoutId = timeoutMs === undefined ? undefined : setTimeout(handleTimeout, timeoutMs);

    function resolveOutcome(outcome: Outcome<Value>): void {
      clearTimeout(timeoutId);
      signal?.removeEventListener("abort", handleAbort);
      resolve(outcome);
    }

    signal?.addEventListener("abort", handleAbort);
    request.then(
      (value) => resolveOutcome({ status: "resolved", value }),
      (error: unknown) => resolveOutcome({ status: "failed", error }),
    );
    if (signal?.aborted) handleAbort();
  });
}
