export const map = {
  locateMe: "Locate me",
};
