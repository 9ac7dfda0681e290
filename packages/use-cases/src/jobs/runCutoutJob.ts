import type { UseCaseContext } from "../context";

// TODO: process the photos whose cutoutState is "pending".
export async function runCutoutJob(_context: UseCaseContext, _signal: AbortSignal): Promise<void> {}
