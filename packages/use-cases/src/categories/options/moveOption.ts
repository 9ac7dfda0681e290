import { fieldOptionRepository } from "@oftmet/database";
import type { UseCaseContext } from "../../context";
import type { MoveRequest } from "../moveRequest";

export function moveOption(
  { database }: UseCaseContext,
  { id, direction }: MoveRequest,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const option = await fieldOptionRepository.getById(executor, id);
    await fieldOptionRepository.move(executor, option, direction);
  });
}
