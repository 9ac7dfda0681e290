export const search = {
  placeholder: "Search your journal",
};
