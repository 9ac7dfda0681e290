export const timeline = {
  emptyTitle: "Your days will gather here",
  emptyMessage: "Every encounter you save appears here, newest first.",
  filteredEmptyTitle: "Nothing in {{category}} yet",
};
