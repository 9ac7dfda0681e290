import { mapValues } from "es-toolkit";
import type { UseCaseContext } from "./context";
import * as definitions from "./definitions";

type Definitions = typeof definitions;
type Definition = (context: UseCaseContext, ...parameters: never[]) => Promise<unknown>;

/** Every use case, without its `context` parameter. */
export type UseCases = {
  [Name in keyof Definitions]: Definitions[Name] extends (
    context: UseCaseContext,
    ...parameters: infer Parameters
  ) => infer Result
    ? (...parameters: Parameters) => Result
    : never;
};

export function bindUseCases(context: UseCaseContext): UseCases {
  return mapValues(definitions, (definition: Definition) =>
    definition.bind(null, context),
  ) as UseCases;
}
