// TODO: export the use cases of this directory.
export type SearchUseCaseName = never;
