export const places = {
  rename: "Rename place",
};
