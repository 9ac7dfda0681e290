import { fieldDefRepository } from "@oftmet/database";
import { DomainError } from "@oftmet/domain";
import type { UseCaseContext } from "../../context";

/** Makes `fieldId` the set field. The previous set field stays as an ordinary select field. */
export function assignSetField({ database }: UseCaseContext, fieldId: string): Promise<void> {
  return database.runTransaction(async (executor) => {
    const field = await fieldDefRepository.getCurrentById(executor, fieldId);
    if (field.type !== "select") {
      throw new DomainError(
        "setFieldRequired",
        `fieldId "${fieldId}" has type "${field.type}", expected "select"`,
      );
    }
    await fieldDefRepository.assignSetField(executor, field);
  });
}
