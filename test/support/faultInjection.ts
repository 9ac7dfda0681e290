import fs from "node:fs";
import { openJournal, type Ports } from "@oftmet/use-cases";
import { mapValues } from "es-toolkit";
import { type JournalSnapshot, takeJournalSnapshot } from "./journalSnapshot";
import { openTestJournal, type TestJournal } from "./testJournal";

/** `failure` rejects one step. `crash` rejects that step and every later one, cleanup included. */
export const FAULT_MODES = ["failure", "crash"] as const;
type FaultMode = (typeof FAULT_MODES)[number];

interface FaultOutcome {
  /** The rejected step, such as `12 runScript COMMIT`, for an assertion message. */
  stepName: string;
  /** False when the action resolved in spite of the fault. */
  isRejected: boolean;
  /** The journal after a restart. */
  snapshot: JournalSnapshot;
}

/** Calls `beforeStep` ahead of every method of `target` but `close`, which frees its resources. */
function interceptMethods<Target extends object>(
  target: Target,
  beforeStep: (stepName: string) => void,
) {
  return mapValues(target, (member, name) => {
    if (typeof member !== "function" || name === "close") return member;
    return async (...parameters: unknown[]) => {
      const [subject] = parameters;
      beforeStep(`${String(name)} ${typeof subject === "string" ? subject.slice(0, 80) : ""}`);
      return member(...parameters);
    };
  }) as Target;
}

/** Returns `ports` with `beforeStep` called ahead of each file and SQL step. It throws to fail one. */
export function interceptSteps(ports: Ports, beforeStep: (stepName: string) => void): Ports {
  const intercept = <Target extends object>(target: Target) => interceptMethods(target, beforeStep);
  return {
    ...ports,
    openSqlConnection: async () => intercept(await ports.openSqlConnection()),
    fileStore: intercept({
      ...ports.fileStore,
      openForReading: async (uri: string) => intercept(await ports.fileStore.openForReading(uri)),
      openForWriting: async (uri: string) => intercept(await ports.fileStore.openForWriting(uri)),
    }),
  };
}

/** True for the step in which `selectPage` reads a page of any list. */
export function isPageQuery(stepName: string) {
  return stepName.includes("'sortKey'");
}

/** Returns null when `action` and the jobs that it starts have no step at `faultIndex`. */
async function runWithFault(
  { environment }: TestJournal,
  mode: FaultMode,
  faultIndex: number,
  action: (journal: TestJournal) => Promise<unknown>,
) {
  const stepNames: string[] = [];
  let isLaunched = false;
  const journal = await openJournal(
    interceptSteps(environment.ports, (stepName) => {
      if (!isLaunched) return;
      const stepIndex = stepNames.push(stepName) - 1;
      if (mode === "crash" ? stepIndex >= faultIndex : stepIndex === faultIndex)
        throw new Error(`injected ${mode} at step ${stepIndex}: ${stepName}`);
    }),
  );
  await journal.waitUntilIdle();
  isLaunched = true;
  const [{ status }] = await Promise.allSettled([action({ ...journal, environment })]);
  await journal.waitUntilIdle();
  await journal.close();

  if (faultIndex >= stepNames.length) return null;
  environment.reportedErrors.length = 0;
  return { stepName: `${faultIndex} ${stepNames[faultIndex]}`, isRejected: status === "rejected" };
}

/**
 * Runs `action` once per file and SQL step, with a fault at that step, each time on the present
 * rows and files of `journal`, cache files included. Closes `journal`.
 */
export async function collectFaultOutcomes(
  journal: TestJournal,
  mode: FaultMode,
  action: (journal: TestJournal) => Promise<unknown>,
): Promise<FaultOutcome[]> {
  const { rootDirectory } = journal.environment;
  const templateDirectory = `${rootDirectory}-template`;
  await journal.waitUntilIdle();
  await journal.close();
  fs.cpSync(rootDirectory, templateDirectory, { recursive: true });

  const outcomes: FaultOutcome[] = [];
  try {
    for (;;) {
      fs.rmSync(rootDirectory, { recursive: true });
      fs.cpSync(templateDirectory, rootDirectory, { recursive: true });
      const run = await runWithFault(journal, mode, outcomes.length, action);
      if (!run) return outcomes;
      const restartedJournal = await openTestJournal(journal.environment);
      outcomes.push({ ...run, snapshot: await takeJournalSnapshot(restartedJournal) });
      await restartedJournal.close();
    }
  } finally {
    fs.rmSync(templateDirectory, { recursive: true });
  }
}
