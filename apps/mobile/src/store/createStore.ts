import type { Journal } from "@oftmet/use-cases";
import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import type { Services } from "../services/Services";
import { api, type ApiDependencies } from "./api";
import { getInvalidatedTags } from "./tags";

export function createStore(journal: Journal, { device, ports }: Services): Store {
  const extraArgument: ApiDependencies = {
    useCases: journal.useCases,
    permissions: device.permissions,
    reportError: ports.reportError,
  };
  const store = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      // A long mutation takes a progress callback and an AbortSignal, which are not serializable.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: "tick" } }),
  });
  journal.subscribeToChanges((changes) =>
    store.dispatch(api.util.invalidateTags(getInvalidatedTags(changes))),
  );
  return store;
}
