/** Where a category, field or option moves in its list. */
export type MoveDirection = "first" | "previous" | "next" | "last";
