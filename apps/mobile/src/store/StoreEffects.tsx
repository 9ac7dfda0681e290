import {
  addListener,
  isRejectedWithValue,
  removeListener,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";
import { useFormatter } from "../i18n/useFormatter";
import { useAppStateChange } from "../services/useAppStateChange";
import { useToast } from "../ui/useToast";
import { api, type ApiError } from "./api";

function isFailedMutation(action: UnknownAction): boolean {
  return isRejectedWithValue(action) && (action.meta.arg as { type: string }).type === "mutation";
}

/** Shows every failed mutation in a toast, and rereads permissions on return to the foreground. */
export function StoreEffects(): ReactNode {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatError } = useFormatter();

  const showError = useEffectEvent((error: ApiError) =>
    showToast({ kind: "error", message: formatError(error) }),
  );

  useEffect(() => {
    const listener = {
      predicate: isFailedMutation,
      effect: (action: UnknownAction) => showError(action.payload as ApiError),
    };
    dispatch(addListener(listener));
    return () => {
      dispatch(removeListener(listener));
    };
  }, [dispatch]);

  useAppStateChange((isForeground) => {
    if (isForeground) dispatch(api.util.invalidateTags(["permissions"]));
  });

  return null;
}
