import type { PermissionKind, PermissionStatus } from "../services/permissions";
import { api, createQueryFn } from "./api";

export const {
  useGetLocationServiceEnabledQuery,
  useGetPermissionStatusQuery,
  useRequestPermissionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getLocationServiceEnabled: build.query<boolean, void>({
      queryFn: createQueryFn(({ permissions }) => permissions.isLocationServiceEnabled()),
      providesTags: ["permissions"],
    }),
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
