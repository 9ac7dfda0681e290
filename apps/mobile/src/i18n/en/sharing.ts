export const sharing = {
  title: "Share",
};
