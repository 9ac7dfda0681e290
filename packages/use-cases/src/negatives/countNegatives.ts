import { negativeRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";

export function countNegatives({ database }: UseCaseContext): Promise<number> {
  return database.runQuery((executor) => negativeRepository.count(executor));
}
