export * from "./renderPin";
