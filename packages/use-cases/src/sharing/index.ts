// TODO: export the use cases of this directory.
export type SharingUseCaseName = never;
