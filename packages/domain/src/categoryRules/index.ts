// TODO: export the rules of the categories editor.
export type CategoryRuleName = never;
