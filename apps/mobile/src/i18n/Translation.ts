/** The keys of an English catalog section, without the singular forms that Chinese lacks. */
export type Translation<Section> = {
  [Key in keyof Section as Key extends `${string}_one` ? never : Key]: Section[Key] extends string
    ? string
    : Translation<Section[Key]>;
};
