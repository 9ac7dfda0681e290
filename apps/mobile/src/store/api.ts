import { DomainError, type ErrorDetails } from "@oftmet/domain";
import { TABLE_NAMES, type UseCases } from "@oftmet/use-cases";
import { createApi, fakeBaseQuery } from "@reduxjs/toolkit/query/react";
import type { Permissions } from "../services/permissions";

export interface ApiError {
  /** The code of a `DomainError`, or `unexpected`. */
  code: string;
  details: ErrorDetails;
}

/** The thunk's extra argument. */
export interface ApiDependencies {
  useCases: UseCases;
  permissions: Permissions;
  reportError: (error: unknown) => void;
}

type QueryFn<Result, Argument> = (
  argument: Argument,
  thunkApi: { extra: unknown },
) => Promise<{ data: Result } | { error: ApiError }>;

/** Features inject their endpoints. Commits invalidate the table tags, so no mutation declares those. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: [...TABLE_NAMES, "permissions"],
  // A query that is running when its tag is invalidated runs again once it settles.
  invalidationBehavior: "immediately",
  // A cached list could reopen on a later page, and a form could start from a stale draft.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function convertToApiError(error: unknown): ApiError {
  return error instanceof DomainError
    ? { code: error.code, details: error.details }
    : { code: "unexpected", details: {} };
}

/** Wraps `run` as an endpoint's `queryFn`, with a thrown error as its `ApiError`. */
export function createQueryFn<Result, Argument = void>(
  run: (dependencies: ApiDependencies, argument: Argument) => Promise<Result>,
): QueryFn<Result, Argument> {
  return async (argument, { extra }) => {
    const dependencies = extra as ApiDependencies;
    try {
      // RTK Query rejects undefined data, which a use case without a result returns.
      return { data: ((await run(dependencies, argument)) ?? null) as Result };
    } catch (error) {
      if (!(error instanceof DomainError)) dependencies.reportError(error);
      return { error: convertToApiError(error) };
    }
  };
}
