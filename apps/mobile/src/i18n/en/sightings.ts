export const sightings = {
  emptyTitle: "Nothing here now",
  emptyMessage: "These encounters have been moved or deleted.",
};
