export const theme = {
  title: "Theme",
};
