import type { PermissionKind, PermissionStatus } from "../services/permissions";
import { api, createQueryFn } from "./api";

export const { useGetPermissionStatusQuery, useRequestPermissionMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getPermissionStatus: build.query<PermissionStatus, PermissionKind>({
      queryFn: createQueryFn(({ permissions }, kind) => permissions.getStatus(kind)),
      providesTags: ["permissions"],
    }),
    requestPermission: build.mutation<PermissionStatus, PermissionKind>({
      queryFn: createQueryFn(({ permissions }, kind) => permissions.requestAccess(kind)),
      invalidatesTags: ["permissions"],
    }),
  }),
});
