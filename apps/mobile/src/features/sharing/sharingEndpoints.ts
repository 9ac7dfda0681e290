import { api, createQueryFn } from "../../store/api";

export const { useReadMediaFileMutation, useWriteSharedImageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    readMediaFile: build.mutation<Uint8Array, string>({
      queryFn: createQueryFn(({ useCases }, path) => useCases.readMediaFile(path)),
    }),
    writeSharedImage: build.mutation<string, Uint8Array>({
      queryFn: createQueryFn(({ useCases }, bytes) => useCases.writeSharedImage(bytes)),
    }),
  }),
});
