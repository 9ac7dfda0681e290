import { categoryRepository } from "@oftmet/database";
import type { UseCaseContext } from "../context";
import type { MoveRequest } from "./moveRequest";

export function moveCategory(
  { database }: UseCaseContext,
  { id, direction }: MoveRequest,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const category = await categoryRepository.getById(executor, id);
    await categoryRepository.move(executor, category, direction);
  });
}
