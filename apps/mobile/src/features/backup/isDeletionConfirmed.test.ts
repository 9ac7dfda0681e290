import { expect, it } from "vitest";
import { isDeletionConfirmed } from "./isDeletionConfirmed";

it.each(["ERASE", "erase", " Erase ", "ＥＲＡＳＥ", "ｅｒａｓｅ　"])("accepts %j", (input) => {
  expect(isDeletionConfirmed(input)).toBe(true);
});

it.each(["", "ERAS", "ERASED", "清除"])("rejects %j", (input) => {
  expect(isDeletionConfirmed(input)).toBe(false);
});
