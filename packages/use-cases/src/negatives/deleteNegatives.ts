import { negativeRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

export function deleteNegatives(
  { database }: UseCaseContext,
  negativeIds: string[],
): Promise<void> {
  return database.runTransaction((executor) =>
    negativeRepository.deleteByIds(executor, negativeIds),
  );
}
