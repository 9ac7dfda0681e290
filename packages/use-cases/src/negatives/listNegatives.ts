import { negativeRepository } from "@oftmet/database";
import type { Negative } from "@oftmet/domain";
import type { UseCaseContext } from "../context";

/** Newest first, with undated negatives last. */
export function listNegatives({ database }: UseCaseContext): Promise<Negative[]> {
  return database.runQuery((executor) =>
    negativeRepository.list(executor, "ORDER BY effectiveTakenAt DESC, id DESC"),
  );
}
