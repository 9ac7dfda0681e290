import type { MoveRequest, OptionCreation, OptionRename } from "@oftmet/use-cases";
import { api, createQueryFn } from "../../../store/api";

export const {
  useCreateOptionsMutation,
  useDeleteOptionsMutation,
  useMoveOptionMutation,
  useRenameOptionMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createOptions: build.mutation<string[], OptionCreation>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.createOptions(request)),
    }),
    renameOption: build.mutation<void, OptionRename>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.renameOption(request)),
    }),
    moveOption: build.mutation<void, MoveRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.moveOption(request)),
    }),
    deleteOptions: build.mutation<void, string[]>({
      queryFn: createQueryFn(({ useCases }, optionIds) => useCases.deleteOptions(optionIds)),
    }),
  }),
});
