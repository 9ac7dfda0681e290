import type { MilestoneCreation, MilestoneUpdate } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../../store/api";

export const {
  useCreateMilestoneMutation,
  useDeleteMilestoneMutation,
  useUpdateMilestoneMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createMilestone: build.mutation<string, MilestoneCreation>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.createMilestone(request)),
    }),
    updateMilestone: build.mutation<void, MilestoneUpdate>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.updateMilestone(request)),
    }),
    deleteMilestone: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, milestoneId) => useCases.deleteMilestone(milestoneId)),
    }),
  }),
});
