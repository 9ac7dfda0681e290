import fc from "fast-check";
import { it } from "vitest";
import { createTestJournal } from "../support/testJournal";
import {
  createEmptyModel,
  expectFilesToMatchRows,
  expectJournalToMatchModel,
} from "./journalModel";
import {
  DEFINITION_ACTIONS,
  JOURNAL_ACTIONS,
  RECORD_ACTIONS,
  SIGHTING_ACTIONS,
} from "./modelActions";

class NoCandidateError extends Error {}

const actionArbitrary = fc.oneof(
  { weight: 10, arbitrary: fc.constantFrom(...Object.entries(SIGHTING_ACTIONS)) },
  { weight: 6, arbitrary: fc.constantFrom(...Object.entries(RECORD_ACTIONS)) },
  { weight: 4, arbitrary: fc.constantFrom(...Object.entries(DEFINITION_ACTIONS)) },
  { weight: 1, arbitrary: fc.constantFrom(...Object.entries(JOURNAL_ACTIONS)) },
);

function createPicker(randomValues: Iterator<number>) {
  return <Item>(candidates: readonly Item[]) => {
    if (candidates.length === 0) throw new NoCandidateError();
    return candidates[randomValues.next().value % candidates.length]!;
  };
}

it(
  "agrees with a simple model after any sequence of writes and restarts",
  { timeout: 600_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 60 }),
      fc.infiniteStream(fc.noBias(fc.nat())),
      fc.context(),
      async (actions, randomValues, history) => {
        const context = {
          journal: await createTestJournal(),
          model: createEmptyModel(),
          pickOne: createPicker(randomValues),
        };
        for (const [name, runAction] of actions) {
          history.log(name);
          try {
            await runAction(context);
          } catch (error) {
            if (!(error instanceof NoCandidateError)) throw error;
          }
          await expectJournalToMatchModel(context.journal, context.model);
        }
        await expectFilesToMatchRows(context.journal);
      },
    );
    await fc.assert(property, { numRuns: 20, endOnFailure: true });
  },
);
