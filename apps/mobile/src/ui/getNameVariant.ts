const MAX_DISPLAY_NAME_LENGTH = 20;

/** Returns the text variant of a name that is a screen's main heading. */
export function getNameVariant(name: string): "display" | "title" {
  return name.length > MAX_DISPLAY_NAME_LENGTH ? "title" : "display";
}
