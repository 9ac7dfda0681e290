const MAX_SHORT_LIST_LENGTH = 20;

/** A long list gets a search input. */
export function isLongList(items: unknown[]): boolean {
  return items.length > MAX_SHORT_LIST_LENGTH;
}
