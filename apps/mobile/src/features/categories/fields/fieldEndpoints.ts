import type {
  FieldCreation,
  FieldDefinition,
  FieldRename,
  FieldTypeUpdate,
  MoveRequest,
} from "@oftmet/use-cases";
import { api, createQueryFn } from "../../../store/api";
import { getTableTags } from "../../../store/tags";

export const {
  useAssignSetFieldMutation,
  useCreateFieldMutation,
  useDeleteFieldMutation,
  useGetFieldDefinitionQuery,
  useLazyHasFieldValuesQuery,
  useMoveFieldMutation,
  useRenameFieldMutation,
  useUpdateFieldTypeMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getFieldDefinition: build.query<FieldDefinition, string>({
      queryFn: createQueryFn(({ useCases }, fieldId) => useCases.getFieldDefinition(fieldId)),
      providesTags: getTableTags("categories", "field_defs", "field_options", "milestone_defs"),
    }),
    hasFieldValues: build.query<boolean, string>({
      queryFn: createQueryFn(({ useCases }, fieldId) => useCases.hasFieldValues(fieldId)),
    }),
    createField: build.mutation<string, FieldCreation>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.createField(request)),
    }),
    renameField: build.mutation<void, FieldRename>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.renameField(request)),
    }),
    updateFieldType: build.mutation<void, FieldTypeUpdate>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.updateFieldType(request)),
    }),
    assignSetField: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, fieldId) => useCases.assignSetField(fieldId)),
    }),
    moveField: build.mutation<void, MoveRequest>({
      queryFn: createQueryFn(({ useCases }, request) => useCases.moveField(request)),
    }),
    deleteField: build.mutation<void, string>({
      queryFn: createQueryFn(({ useCases }, fieldId) => useCases.deleteField(fieldId)),
    }),
  }),
});
