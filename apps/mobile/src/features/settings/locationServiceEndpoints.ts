import { api, createQueryFn } from "../../store/api";

export const { useGetLocationServiceEnabledQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getLocationServiceEnabled: build.query<boolean, void>({
      queryFn: createQueryFn(({ permissions }) => permissions.isLocationServiceEnabled()),
      providesTags: ["permissions"],
    }),
  }),
});
