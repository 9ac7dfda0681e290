import { fieldDefRepository } from "@oftmet/database";
import type { UseCaseContext } from "../../context";
import type { MoveRequest } from "../moveRequest";

export function moveField(
  { database }: UseCaseContext,
  { id, direction }: MoveRequest,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const field = await fieldDefRepository.getCurrentById(executor, id);
    await fieldDefRepository.move(executor, field, direction);
  });
}
